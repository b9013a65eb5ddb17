import type { User } from '@insights/domain/schemas/account';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, on any screen past sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}
