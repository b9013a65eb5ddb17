import { useEffect } from 'react';

/** Lets a computer's keyboard type into the keypad. */
export function useDigitKeys(onDigit: (digit: string) => void, onErase: () => void): void {
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (/^\d$/.test(key)) onDigit(key);
      if (key === 'Backspace') onErase();
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [onDigit, onErase]);
}
