import type { Company } from '@insights/domain/schemas/companies';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { InviteTerms } from '@/lib/team/invite-form';
import { named, withIds } from '@/lib/team/team-wording';
import { RoleLine } from './RoleLine';

/** The address, role and every company of an invite, for checking before it goes. */
export function InviteSummary({ terms, companies }: { terms: InviteTerms; companies: Company[] }): ReactNode {
  return (
    <Card className="gap-2 bg-page">
      <Text variant="section">{terms.contact}</Text>
      <RoleLine role={terms.role} companies={named(withIds(companies, terms.companyIds))} />
    </Card>
  );
}
