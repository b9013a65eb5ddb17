import { useEffect } from 'react';
import { Curve } from 'victory-native';
import { useIsLocked } from '@/store/lock';

/** By then the first figures have been drawn, and are still being read. */
const SETTLED_MS = 500;

/** Victory's modules run when it is first named. Naming it ahead of time spares the first chart that wait. */
export function usePreloadedCharts(): void {
  const locked = useIsLocked();
  useEffect(() => {
    if (locked) return;
    const timer = setTimeout(() => Curve, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [locked]);
}
