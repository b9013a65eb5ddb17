import { createContext } from 'react';
import type { Drawing } from './drawing';

export interface LegendFigures {
  drawing: Drawing;
  /** The cursor's day, by its place in the period. */
  day: number | null;
  currency: string;
}

/** Through this, a move of the cursor or a change of range redraws the legend's figures and not its cells. */
export const LegendContext = createContext<LegendFigures | null>(null);
