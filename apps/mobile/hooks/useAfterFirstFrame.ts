import { useEffect, useState } from 'react';

/** False until the screen has been drawn once: for parts that are out of sight, and need not hold it up. */
export function useAfterFirstFrame(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}
