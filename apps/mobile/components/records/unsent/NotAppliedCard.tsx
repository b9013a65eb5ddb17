import { dayLabel, momentLabel } from '@insights/domain/date-labels';
import type { Figures } from '@insights/domain/figures';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useDrafts } from '@/hooks/records/useUnsent';
import { shareText } from '@/lib/device/share-text';
import type { QueuedAction } from '@/lib/draft-queue/formats';
import { SAVE_REFUSED } from '@/lib/draft-queue/uploader';
import { figuresMessage } from '@/lib/records/figures-message';
import { toast } from '@/lib/toast';
import { Comparison, type Column } from '../Comparison';
import { KIND_WORDS, UnsentCard, useCompanyOf } from './UnsentCard';

const WAYS_OUT: Record<string, string> = {
  record_closed: 'To use your figures, the owner has to reopen the day.',
  no_permission: 'Ask the owner for access, or pass the figures on.',
};

function Refused({ action, record }: { action: QueuedAction; record: Figures | undefined }): ReactNode {
  const { ledger } = useCompanyOf(action);
  const { refusal, kind } = action;
  if (!refusal) return null;
  if (refusal.code === SAVE_REFUSED.code) return <Text variant="secondary">{refusal.message}</Text>;

  const yours: Column = { heading: kind === 'save' ? 'Yours' : 'You saw', figures: action.figures };
  const standing = record ?? refusal.serverCopy;
  return (
    <View className="gap-1">
      <Text variant="label" className="text-bad-ink">
        {refusal.message}
      </Text>
      <Text variant="caption" className="pb-1">
        {KIND_WORDS[kind]} on this phone, {momentLabel(action.editedAt, action.company.timeZone)}.{' '}
        {kind === 'save' && WAYS_OUT[refusal.code]}
      </Text>
      <Comparison
        company={ledger}
        columns={standing ? [yours, { heading: 'On record', figures: standing }] : [yours]}
      />
      {kind === 'save' && (
        <Button
          look="plain"
          size="small"
          icon="share"
          label="Share these figures"
          onPress={() => void shareText(figuresMessage(action, standing ?? null, ledger)).catch(toast.failure)}
        />
      )}
    </View>
  );
}

interface NotAppliedCardProps {
  /** One day's refused actions. */
  actions: QueuedAction[];
  /** The day as it stands, where that is fresher than the copy that came with the refusal. */
  record?: Figures;
  onReenter?: () => void;
  onOpen?: () => void;
}

export function NotAppliedCard({ actions, record, onReenter, onOpen }: NotAppliedCardProps): ReactNode {
  const { queue } = useDrafts();
  const [asking, setAsking] = useState(false);
  const [first] = actions;
  if (!first) return null;

  const discard = (): void => {
    setAsking(false);
    queue.discard(actions.map(({ id }) => id)).catch(toast.failure);
  };
  return (
    <UnsentCard action={first}>
      {actions.map((action) => (
        <Refused key={action.id} action={action} record={record} />
      ))}
      <View className="flex-row gap-2">
        <Button look="outline" size="small" className="flex-1" label="Discard" onPress={() => setAsking(true)} />
        {onReenter && <Button size="small" className="flex-1" label="Re-enter" onPress={onReenter} />}
        {!onReenter && onOpen && (
          <Button look="tinted" size="small" className="flex-1" label="Open day" onPress={onOpen} />
        )}
      </View>
      {asking && (
        <ConfirmDialog
          danger
          title={`Discard your copy of ${dayLabel(first.date, 'short')}?`}
          message="It is on this phone alone, and cannot be brought back. The day on record stays as it is."
          confirmLabel="Discard my copy"
          cancelLabel="Keep it"
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </UnsentCard>
  );
}
