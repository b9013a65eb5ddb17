import type { Invite } from '@insights/domain/schemas/team';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { InviteForm } from '@/components/team/InviteForm';
import { InviteSent } from '@/components/team/InviteSent';
import { useOwnedCompanies } from '@/hooks/team/useTeam';

export function InviteScreen({ route }: StaticScreenProps<{ companyId?: string } | undefined>): ReactNode {
  const companies = useOwnedCompanies();
  const [sent, setSent] = useState<Invite | null>(null);
  if (sent) return <InviteSent invite={sent} />;

  // A company is ticked for the owner only where no other could be meant.
  const meant = companies.filter(({ id }) => companies.length === 1 || id === route.params?.companyId);
  return <InviteForm companies={companies} companyIds={meant.map(({ id }) => id)} onSent={setSent} />;
}
