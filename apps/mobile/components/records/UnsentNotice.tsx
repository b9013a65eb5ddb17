import { counted, listed } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsentDays } from '@/hooks/records/useUnsent';
import { isPending } from '@/lib/draft-queue/formats';
import { STATUSES } from './statuses';

/** An upload on a working connection is over sooner, and a notice that came and went would only shift the page. */
const PATIENCE_MS = 2500;

function useLasts(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return condition && lasted;
}

export function UnsentNotice(): ReactNode {
  const navigation = useNavigation();
  const online = useIsOnline();
  const pending = useUnsentDays(isPending);
  const refused = useUnsentDays((action) => !isPending(action));
  const waiting = useLasts(pending > 0) || (pending > 0 && !online);
  if (refused === 0 && !waiting) return null;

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
