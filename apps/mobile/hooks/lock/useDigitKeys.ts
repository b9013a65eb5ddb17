/** A phone has only the keypad on the screen; see the web twin. */
export const useDigitKeys: (onDigit: (digit: string) => void, onErase: () => void) => void = () => undefined;
