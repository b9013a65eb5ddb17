import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useTypedStart } from '@/hooks/records/useDays';
import { useDrafts } from '@/hooks/records/useUnsent';
import { figuresIn } from '@/lib/records/day-form';
import type { DayState } from '@/lib/draft-queue/day-state';
import { dayKey } from '@/lib/draft-queue/formats';
import { deviceDecimalMark } from '@/lib/device/locale';
import { Comparison } from '../Comparison';
import { DiscardTyping } from '../DiscardTyping';

/** What was typed for a day that has since been closed, or by someone who may no longer edit. */
export function LeftoverTyping({ day }: { day: DayState }): ReactNode {
  const company = useActiveCompany();
  const { typed } = useDrafts();
  const [asking, setAsking] = useState(false);
  const key = dayKey(company.id, day.date);
  const values = useTypedStart(company.id, day.date) && typed.valuesOf(key);
  if (!values) return null;
  return (
    <Card className="gap-3 border-warning-ink">
      <Text variant="label" className="font-semibold text-warning-ink">
        You typed figures that were never saved, and the day cannot be edited now
      </Text>
      <Comparison
        company={company}
        columns={[
          { heading: 'Yours', figures: figuresIn(values, deviceDecimalMark()) },
          { heading: 'On record', figures: day.record ?? null },
        ]}
      />
      <Button look="outline" label="Discard" onPress={() => setAsking(true)} />
      {asking && <DiscardTyping onConfirm={() => typed.drop(key)} onClose={() => setAsking(false)} />}
    </Card>
  );
}
