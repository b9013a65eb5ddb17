import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTypedCount } from '@/hooks/records/useUnsent';
import { NOT_SAVED } from './statuses';

/** Without this, a half-typed day of another month or company would be forgotten. */
export function TypedNotice(): ReactNode {
  const navigation = useNavigation();
  const days = useTypedCount();
  if (days === 0) return null;
  return (
    <Notice
      tone={NOT_SAVED.tone}
      icon={NOT_SAVED.icon}
      message={`${counted(days, 'day')} begun and not saved`}
      action={{ label: 'See typing', onPress: () => navigation.navigate('Unsent') }}
    />
  );
}
