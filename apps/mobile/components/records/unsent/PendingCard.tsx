import { momentLabel } from '@insights/domain/date-labels';
import { listed } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { QueuedAction } from '@/lib/draft-queue/formats';
import { Comparison } from '../Comparison';
import { KIND_WORDS, UnsentCard, useCompanyOf } from './UnsentCard';

function OwnFigures({ action }: { action: QueuedAction }): ReactNode {
  return <Comparison company={useCompanyOf(action).ledger} columns={[{ heading: 'Yours', figures: action.figures }]} />;
}

/** One day's pending actions; nothing if there are none. */
export function PendingCard({ actions, onOpen }: { actions: QueuedAction[]; onOpen?: () => void }): ReactNode {
  const latest = actions.at(-1);
  if (!latest) return null;
  const words = [...new Set(actions.map(({ kind }) => KIND_WORDS[kind]))];
  const done = listed(words.map((word, index) => (index === 0 ? word : word.toLowerCase())));
  return (
    <UnsentCard action={latest}>
      <Text variant="secondary">
        {done} on this phone, {momentLabel(latest.editedAt, latest.company.timeZone)}
      </Text>
      {latest.kind !== 'delete' && <OwnFigures action={latest} />}
      {onOpen && <Button look="outline" size="small" label="Open day" onPress={onOpen} />}
    </UnsentCard>
  );
}
