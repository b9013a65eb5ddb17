import { momentLabel } from '@insights/domain/date-labels';
import { ROLE_LABELS } from '@insights/domain/roles';
import type { Company } from '@insights/domain/schemas/companies';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';

interface CompanyCardProps {
  company: Company;
  active: boolean;
  onPress: () => void;
}

export function CompanyCard({ company, active, onPress }: CompanyCardProps): ReactNode {
  const role = ROLE_LABELS[company.role];
  const sync = company.lastSyncAt
    ? `Last synced ${momentLabel(company.lastSyncAt, company.timeZone)}`
    : 'Not synced with Tally';
  const review = company.reviewCount > 0 && `${company.reviewCount} to review`;
  return (
    <TouchableCard
      label={[company.name, role, review, sync, active && 'open now'].filter(Boolean).join(', ')}
      onPress={onPress}
      className={classes('flex-row items-center gap-3', active && 'border-brand-ink')}
    >
      <IconTile icon="storefront" />
      <View className="flex-1 gap-1">
        <Text variant="strong">{company.name}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={role} tone={company.role === 'owner' ? 'brand' : 'neutral'} />
          {review && <Badge label={review} tone="warning" />}
        </View>
        <Text variant="caption">{sync}</Text>
      </View>
      <Icon name={active ? 'check-circle' : 'chevron-right'} colour={active ? 'brandInk' : 'muted'} />
    </TouchableCard>
  );
}
