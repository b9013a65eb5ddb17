import { momentLabel } from '@insights/domain/date-labels';
import type { Company } from '@insights/domain/schemas/companies';
import type { ComponentProps, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { logSentence, type LogEntry } from '@/lib/team/access-log';
import { deviceTimeZone } from '@/lib/device/locale';
import { named, withIds } from '@/lib/team/team-wording';

const TILES: Record<LogEntry['action'], ComponentProps<typeof IconTile>> = {
  invited: { icon: 'mail-outline', tone: 'brand' },
  invite_cancelled: { icon: 'cancel-schedule-send', tone: 'neutral' },
  joined: { icon: 'how-to-reg', tone: 'good' },
  granted: { icon: 'person-add', tone: 'good' },
  changed: { icon: 'swap-horiz', tone: 'brand' },
  left: { icon: 'exit-to-app', tone: 'warning' },
  removed: { icon: 'person-remove', tone: 'bad' },
};

export function LogEntryRow({ entry, companies }: { entry: LogEntry; companies: Company[] }): ReactNode {
  return (
    <Card accessible testID="log entry" className="flex-row gap-3 p-3">
      <IconTile {...TILES[entry.action]} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{logSentence(entry, named(withIds(companies, entry.companyIds)))}</Text>
        <Text variant="caption">{momentLabel(entry.at, deviceTimeZone())}</Text>
      </View>
    </Card>
  );
}
