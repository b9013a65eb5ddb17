import type { Company } from '@insights/domain/schemas/companies';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { DayFormState } from '@/hooks/records/useDayForm';
import type { DayState } from '@/lib/draft-queue/day-state';
import { sameCopy } from '@/lib/records/day-form';
import { Changes } from '../Comparison';
import { DiscardTyping } from '../DiscardTyping';

/** Says that the form holds text from an earlier visit. */
export function RestoredNotice({ form }: { form: DayFormState }): ReactNode {
  const [restored, setRestored] = useState(form.isTyped);
  const [asking, setAsking] = useState(false);
  if (!restored) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="edit"
        message="You typed this earlier, and have not saved it."
        action={{ label: 'Discard', onPress: () => setAsking(true) }}
      />
      {asking && (
        <DiscardTyping
          onConfirm={() => {
            form.discard();
            setRestored(false);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface ChangedMeanwhileProps {
  company: Company;
  day: DayState;
  form: DayFormState;
  onTake: () => void;
}

/** Someone else has saved or deleted the day since typing began. */
export function ChangedMeanwhile({ company, day, form: { start, shown }, onTake }: ChangedMeanwhileProps): ReactNode {
  if (sameCopy(start.figures, shown.figures, company)) return null;
  return (
    <Card role="status" className="gap-2 border-warning-ink">
      <Text variant="label" className="font-semibold text-warning-ink">
        {day.record
          ? `${day.record.updatedByName} saved this day while you were typing`
          : 'This draft has been deleted'}
      </Text>
      <Changes company={company} from={start.figures} to={shown.figures} />
      <Text variant="caption">Saving puts your figures in its place. The other copy stays in the history.</Text>
      {day.record && <Button look="tinted" size="small" label="Use their changes" onPress={onTake} />}
    </Card>
  );
}
