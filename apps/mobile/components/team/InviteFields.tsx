import type { Company } from '@insights/domain/schemas/companies';
import type { Member } from '@insights/domain/schemas/team';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import type { Form } from '@/hooks/useForm';
import { fieldError, textField } from '@/lib/forms';
import type { InviteValues } from '@/lib/team/invite-form';
import { CompanyChoice } from './CompanyChoice';
import { RoleChoice } from './RoleChoice';

interface InviteFieldsProps {
  form: Form<InviteValues>;
  companies: Company[];
  /** Whom the typed address belongs to, if they are on the team. */
  member: Member | undefined;
  contactRef: Ref<TextInput>;
}

export function InviteFields({ form, companies, member, contactRef }: InviteFieldsProps): ReactNode {
  const navigation = useNavigation();
  const choice = <Name extends 'role' | 'companyIds'>(name: Name) => ({
    value: form.values[name],
    error: fieldError(form, name),
    onChange: (value: InviteValues[Name]) => void form.setFieldValue(name, value),
  });
  return (
    <>
      <Field
        {...textField(form, 'contact')}
        ref={contactRef}
        label="Email or mobile number"
        hint="The one that they will sign in with."
        icon="alternate-email"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {member && (
        <Notice
          message={`${member.user.displayName} is on your team, and needs no invite to get another company.`}
          action={{ label: 'Change access', onPress: () => navigation.navigate('Member', { userId: member.user.id }) }}
        />
      )}
      <CompanyChoice {...choice('companyIds')} companies={companies} />
      <RoleChoice {...choice('role')} />
    </>
  );
}
