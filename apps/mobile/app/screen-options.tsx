import type { Ability } from '@insights/domain/roles';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CompanyGate } from '@/components/companies/CompanyGate';

/** Slides up like a modal but stays in the stack, since a native modal would sit above the lock screen. */
export const SHEET: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

/** A screen's `layout`: shows it only to a role with this ability in the active company, deep links included. */
export function needs(ability: Ability): (props: { children: ReactElement }) => ReactElement {
  return function Gated({ children }) {
    return <CompanyGate ability={ability}>{children}</CompanyGate>;
  };
}
