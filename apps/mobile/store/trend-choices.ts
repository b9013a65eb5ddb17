import type { CategoryLine } from '@insights/domain/trend-lines';
import type { Comparison } from '@insights/domain/trend-period';
import type { TrendSpan } from '@insights/domain/trend-series';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type LineKey = CategoryLine['key'] | 'total' | 'compared' | 'average';

/** Categories go by their slots, which outlive a rename. */
export interface TrendChoice {
  span: TrendSpan;
  /** Null is every category. */
  slot: number | null;
  bars: boolean;
  comparison: Comparison;
  hiddenLines: LineKey[];
}

export const FIRST_CHOICE: TrendChoice = {
  span: 30,
  slot: null,
  bars: false,
  comparison: 'previous',
  hiddenLines: ['average'],
};

type TrendChoices = Partial<Record<string, TrendChoice>>;

/** How each user last looked at each company's trends. It holds no figure and no name. */
export const useTrendChoices = create<TrendChoices>()(
  persist((): TrendChoices => ({}), {
    name: 'trend-choices',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function changeTrendChoice(key: string, change: Partial<TrendChoice>): void {
  useTrendChoices.setState((choices) => ({ [key]: { ...(choices[key] ?? FIRST_CHOICE), ...change } }));
}
