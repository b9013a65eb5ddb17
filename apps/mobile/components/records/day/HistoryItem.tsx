import { momentLabel } from '@insights/domain/date-labels';
import type { Figures } from '@insights/domain/figures';
import type { HistoryAction, HistoryEntry } from '@insights/domain/schemas/records';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { Changes } from '../Comparison';
import { ChangesSinceClose } from './SinceLastClose';

const ACTIONS: Record<HistoryAction, { verb: string; icon: IconName; tone: Tone; setsFigures?: true }> = {
  saved: { verb: 'Saved', icon: 'edit', tone: 'neutral', setsFigures: true },
  imported: { verb: 'Imported', icon: 'upload-file', tone: 'neutral', setsFigures: true },
  deleted: { verb: 'Deleted', icon: 'delete-outline', tone: 'bad', setsFigures: true },
  submitted: { verb: 'Submitted', icon: 'outlined-flag', tone: 'brand' },
  sent_back: { verb: 'Sent back', icon: 'undo', tone: 'warning' },
  closed: { verb: 'Closed', icon: 'check', tone: 'good' },
  reopened: { verb: 'Reopened', icon: 'lock-open', tone: 'warning' },
};

/** `earlierClose` holds the figures that the day was last closed with before this entry. */
export function HistoryItem({ entry, earlierClose }: { entry: HistoryEntry; earlierClose?: Figures }): ReactNode {
  const company = useActiveCompany();
  const { verb, icon, tone, setsFigures } = ACTIONS[entry.action];
  return (
    <Card testID="history entry" className="gap-2 py-3">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="label" className="font-semibold">
            {verb} by {entry.byName}
          </Text>
          <Text variant="caption">{momentLabel(entry.at, company.timeZone)}</Text>
        </View>
      </View>
      {entry.reason !== null && (
        <Text variant="secondary" className="text-ink">
          “{entry.reason}”
        </Text>
      )}
      {setsFigures && <Changes company={company} from={entry.before} to={entry.after} />}
      {entry.action === 'closed' && earlierClose && entry.after && (
        <ChangesSinceClose earlier={earlierClose} now={entry.after} />
      )}
    </Card>
  );
}
