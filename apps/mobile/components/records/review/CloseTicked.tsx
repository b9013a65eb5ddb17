import { dayLabel } from '@insights/domain/date-labels';
import { grossSalesOf } from '@insights/domain/figures';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { counted } from '@insights/domain/wording';
import { useState, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useUnusualDays } from '@/hooks/records/useUsual';
import { useActiveCompany } from '@/hooks/useActiveCompany';

interface CloseTickedProps {
  ticked: DailyRecord[];
  busy: boolean;
  onClose: (days: DailyRecord[]) => void;
}

/** Asks first if a ticked day looks like a slip, since the owner may not have opened it. */
export function CloseTicked({ ticked, busy, onClose }: CloseTickedProps): ReactNode {
  const company = useActiveCompany();
  const [asking, setAsking] = useState(false);
  const unusual = useUnusualDays(company, ticked);
  const others = ticked.filter((day) => !unusual.includes(day));
  const close = (days: DailyRecord[]): void => {
    setAsking(false);
    onClose(days);
  };
  return (
    <>
      <Button
        size="large"
        label={`Close ${counted(ticked.length, 'day')}`}
        busy={busy}
        onPress={() => (unusual.length > 0 ? setAsking(true) : close(ticked))}
      />
      {asking && (
        <Dialog title={counted(unusual.length, 'unusual day')} onClose={() => setAsking(false)}>
          <Text>A figure is far from the usual for its weekday. It may be a typing slip.</Text>
          <View>
            {unusual.map((day) => (
              <ValueRow key={day.date} divided label={dayLabel(day.date, 'weekday')} caption={day.updatedByName}>
                <Amount amount={grossSalesOf(day)} currency={company.currency} />
              </ValueRow>
            ))}
          </View>
          <View className="gap-2">
            {others.length > 0 && <Button label="Close only the rest" onPress={() => close(others)} />}
            <Button look="outline" label="Close anyway" onPress={() => close(ticked)} />
          </View>
        </Dialog>
      )}
    </>
  );
}
