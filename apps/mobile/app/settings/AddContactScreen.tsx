import type { ContactKind } from '@insights/domain/contact';
import type { CodeSent } from '@insights/domain/schemas/contact';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { CONTACT_KINDS, missingContact } from '@/components/settings/contact-kinds';
import { CodeForm } from '@/components/sign-in/CodeForm';
import { ContactForm } from '@/components/sign-in/ContactForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { COMPANIES_KEY } from '@/hooks/useCompanies';
import { useUser } from '@/hooks/useUser';
import { addContact, requestContactCode } from '@/store/profile';

function Steps({ kind }: { kind: ContactKind }): ReactNode {
  const client = useQueryClient();
  const [contact, setContact] = useState('');
  const [codeSent, setCodeSent] = useState<CodeSent | null>(null);

  const requestCode = async (typed: string): Promise<void> => {
    setCodeSent(await requestContactCode(typed));
    setContact(typed);
  };
  const verify = async (code: string): Promise<void> => {
    await addContact(contact, code);
    // An invite may have been waiting for this contact.
    await client.invalidateQueries({ queryKey: COMPANIES_KEY });
  };

  // One kind alone is taken, since the other would replace the contact that the account has.
  const { schema, field } = CONTACT_KINDS[kind];
  const hint = 'A code is sent there, to prove that it is yours.';
  if (!codeSent)
    return <ContactForm schema={schema} field={{ ...field, hint }} initialContact={contact} onSubmit={requestCode} />;
  return (
    <>
      <Text>Enter the code that was sent to {contact}.</Text>
      <CodeForm {...codeSent} onSubmit={verify} onResend={() => requestContactCode(contact)} />
      <Button
        look="plain"
        label={`Use another ${field.label.toLowerCase()}`}
        className="-mt-3"
        onPress={() => setCodeSent(null)}
      />
    </>
  );
}

export function AddContactScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const kind = missingContact(user);
  return (
    <Sheet title={kind ? CONTACT_KINDS[kind].title : 'Your contacts'}>
      {kind ? (
        <Steps kind={kind} />
      ) : (
        <StateMessage
          icon="verified-user"
          title="Verified"
          message={`You can sign in with, and be invited by, ${user.email} or ${user.phone}.`}
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      )}
    </Sheet>
  );
}
