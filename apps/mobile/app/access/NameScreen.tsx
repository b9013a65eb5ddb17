import type { ReactNode } from 'react';
import { NameForm } from '@/components/sign-in/NameForm';
import { WelcomePage } from '@/components/sign-in/WelcomePage';
import { rename } from '@/store/account';

export function NameScreen(): ReactNode {
  return (
    <WelcomePage title="Welcome" message="Your team sees your name beside the days that you enter or close">
      <NameForm submitLabel="Continue" onSubmit={rename} />
    </WelcomePage>
  );
}
