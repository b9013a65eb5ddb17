import { createContext } from 'react';

/** The cursor's day, by its place in the period. Through this, a move redraws the legend's figures and not its cells. */
export const CursorContext = createContext<number | null>(null);
