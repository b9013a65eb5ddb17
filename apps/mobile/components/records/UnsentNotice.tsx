import { counted, listed } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsentDays } from '@/hooks/useUnsent';
import { isPending } from '@/lib/draft-queue/formats';
import { STATUSES } from './statuses';

export function UnsentNotice(): ReactNode {
  const navigation = useNavigation();
  const online = useIsOnline();
  const pending = useUnsentDays(isPending);
  const refused = useUnsentDays((action) => !isPending(action));
  // One save on a working connection is gone in a moment, and a notice that came and went would only shift the page.
  const worthTelling = refused > 0 || pending > (online ? 1 : 0);
  if (!worthTelling) return null;

  const { tone, icon } = STATUSES[refused > 0 ? 'notApplied' : 'pending'];
  const parts = [
    ...(refused > 0 ? [`${counted(refused, 'day')} not applied`] : []),
    ...(pending > 0 ? [`${counted(pending, 'day')} waiting to upload`] : []),
  ];
  return (
    <Notice
      tone={tone}
      icon={icon}
      message={listed(parts)}
      action={{ label: 'See unsent', onPress: () => navigation.navigate('Unsent') }}
    />
  );
}
