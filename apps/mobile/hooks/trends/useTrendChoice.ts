import { useCallback } from 'react';
import { changeTrendChoice, FIRST_CHOICE, useTrendChoices, type TrendChoice } from '@/store/trend-choices';
import { useUser } from '../useUser';

export type Choose = (change: Partial<TrendChoice>) => void;

/** This user's remembered view of one company's trends. */
export function useTrendChoice(companyId: string): [TrendChoice, Choose] {
  const key = `${useUser().id} ${companyId}`;
  const choice = useTrendChoices((choices) => choices[key] ?? FIRST_CHOICE);
  const choose = useCallback<Choose>((change) => changeTrendChoice(key, change), [key]);
  return [choice, choose];
}
