import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { STATUSES } from './statuses';

export function ReviewNotice(): ReactNode {
  const navigation = useNavigation();
  const { reviewCount } = useActiveCompany();
  if (reviewCount === 0) return null;
  return (
    <Notice
      icon={STATUSES.ready.icon}
      message={`${counted(reviewCount, 'day')} ready to close`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Review') }}
    />
  );
}
