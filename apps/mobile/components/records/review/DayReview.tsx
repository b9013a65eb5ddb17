import type { Day } from '@insights/domain/calendar';
import { dayLabel } from '@insights/domain/date-labels';
import { sendBackSchema, type DailyRecord } from '@insights/domain/schemas/records';
import { counted, listed } from '@insights/domain/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/primitives';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Footer } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { closeFailureOf, useDayDecisions } from '@/hooks/records/useDayDecisions';
import { useReviewQueue } from '@/hooks/records/useRecords';
import { useUsual } from '@/hooks/records/useUsual';
import { buzz } from '@/lib/device/haptics';
import { sameCopy } from '@/lib/records/day-form';
import { toast } from '@/lib/toast';
import { ChangedFiguresDialog } from '../ChangedFiguresDialog';
import { DayStatement } from '../day/DayStatement';
import { DraftNotices } from '../day/DraftNotices';
import { ReasonButton } from '../ReasonButton';

function Verdict({ record }: { record: DailyRecord }): ReactNode {
  const checks = useUsual(useActiveCompany(), record);
  const weekday = dayLabel(record.date, 'weekdayName');
  const odd = checks.filter((check) => check.odd).map(({ line }) => line.label);
  if (odd.length > 0) return <Notice tone="warning" title={`Unusual for a ${weekday}`} message={listed(odd)} />;
  if (checks.some(({ usual }) => usual !== null))
    return <Notice tone="good" message={`In line with a usual ${weekday}`} />;
  return <Notice tone="neutral" message={`Too few closed ${weekday}s to compare with yet`} />;
}

interface DayReviewProps {
  record: DailyRecord;
  connectionNotice: ReactNode;
  onEdit: () => void;
  /** With the next day that waits, if there is one. */
  onDecided: (next: Day | undefined) => void;
}

export function DayReview({ record, connectionNotice, onEdit, onDecided }: DayReviewProps): ReactNode {
  const company = useActiveCompany();
  const { close, sendBack } = useDayDecisions(company.id);
  const others = useReviewQueue(company.id).data?.filter(({ date }) => date !== record.date) ?? [];
  const [seen, setSeen] = useState(record);
  const [closing, setClosing] = useState(false);
  const [problem, setProblem] = useState<string>();
  const day = dayLabel(record.date, 'short');
  // Whether a refresh or a refused close brought the change, the owner sees the difference before going on.
  const changed = !sameCopy(seen, record, company);

  function decided(outcome: string): void {
    buzz('success');
    toast.done(`${day} ${outcome}`);
    onDecided((others.find(({ date }) => date > record.date) ?? others[0])?.date);
  }

  function failed(error: unknown): void {
    buzz('error');
    setClosing(false);
    setProblem(closeFailureOf(error).problem);
  }

  function closeDay(): void {
    setClosing(true);
    setProblem(undefined);
    close(record).then(() => decided('closed'), failed);
  }

  function acceptChange(): void {
    setSeen(record);
    setProblem(undefined);
  }

  return (
    <>
      <ScrollBody>
        {connectionNotice}
        <DraftNotices day={{ record }} />
        <Verdict record={record} />
        <DayStatement record={record} />
        <Button look="plain" icon="edit" label="Edit figures" onPress={onEdit} />
      </ScrollBody>
      <Footer>
        {problem !== undefined && <Notice tone="bad" message={problem} />}
        {others.length > 0 && (
          <Text variant="caption" className="text-center">
            {counted(others.length, 'more day')} to review
          </Text>
        )}
        <View className="flex-row gap-2">
          <ReasonButton
            label="Send back"
            look="outline"
            size="large"
            className="shrink grow"
            disabled={closing}
            title={`Send ${day} back`}
            fieldLabel="What needs fixing?"
            confirmLabel="Send back with this note"
            schema={sendBackSchema.shape.note}
            onConfirm={(note, saveId) => sendBack(record, note, saveId).then(() => decided('sent back'))}
          >
            <Text>The day stays a draft, and whoever submitted it gets your note.</Text>
          </ReasonButton>
          <Button label="Close record" size="large" className="shrink grow" busy={closing} onPress={closeDay} />
        </View>
      </Footer>
      {changed && <ChangedFiguresDialog company={company} seen={seen} now={record} onSeen={acceptChange} />}
    </>
  );
}
