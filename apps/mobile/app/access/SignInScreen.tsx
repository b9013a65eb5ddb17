import type { CodeSent } from '@insights/domain/schemas/contact';
import { useState, type ReactNode } from 'react';
import { CodeForm } from '@/components/sign-in/CodeForm';
import { ContactForm } from '@/components/sign-in/ContactForm';
import { WelcomePage } from '@/components/sign-in/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { APP_NAME, SERVER_URL } from '@/constants/config';
import { requestCode, signIn } from '@/store/account';
import { useSession } from '@/store/session';

export function SignInScreen(): ReactNode {
  const endedBecause = useSession((state) => state.endedBecause);
  const [contact, setContact] = useState('');
  const [sent, setSent] = useState<CodeSent | null>(null);

  const sendCodeTo = async (address: string): Promise<void> => {
    setContact(address);
    setSent(await requestCode(address));
  };

  if (sent) {
    return (
      <WelcomePage title="Enter your code" message={`It is for ${contact}, and lasts 10 minutes`}>
        <CodeForm {...sent} onSubmit={(code) => signIn(contact, code)} onResend={() => requestCode(contact)} />
        <Button look="plain" label="Use another email or number" className="-mt-3" onPress={() => setSent(null)} />
      </WelcomePage>
    );
  }
  return (
    <WelcomePage title={APP_NAME} message="Sign in to follow your businesses">
      {endedBecause && <Notice tone="warning" message={endedBecause} />}
      {SERVER_URL ? (
        <ContactForm initialContact={contact} onSubmit={sendCodeTo} />
      ) : (
        <Notice
          tone="bad"
          message="This build has no server address. Build it again with EXPO_PUBLIC_SERVER_URL set."
        />
      )}
    </WelcomePage>
  );
}
