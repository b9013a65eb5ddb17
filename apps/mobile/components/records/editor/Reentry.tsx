import { useFormikContext } from 'formik';
import { memo, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { DayFormState } from '@/hooks/records/useDayForm';
import { latestSave, type DayState } from '@/lib/draft-queue/day-state';
import type { DayForm } from '@/lib/draft-queue/formats';
import { DiscardTyping } from '../DiscardTyping';
import { NotAppliedCard } from '../unsent/NotAppliedCard';

interface ReentryProps {
  day: DayState;
  form: DayFormState;
  /** Puts the refused figures in the form as it opens. */
  atOnce: boolean;
}

const Refusal = memo(function Refusal({ day, form, atOnce, entered }: ReentryProps & { entered: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  const save = latestSave(day.refused);
  const ids = day.refused.map(({ id }) => id);
  const enter = (): void => save && form.enterAgain(save.figures, ids);
  const onOpen = useEffectEvent(() => atOnce && !form.isTyped && enter());
  useEffect(() => void onOpen(), []);

  if (entered) {
    const message = 'Check them and save. Whatever is on record for this day moves to its history.';
    return <Notice icon="replay" title="These are your figures that were not applied" message={message} />;
  }
  const onReenter = form.isTyped ? () => setAsking(true) : enter;
  return (
    <>
      <NotAppliedCard actions={day.refused} record={day.record} onReenter={save && onReenter} />
      {asking && (
        <DiscardTyping
          onConfirm={() => {
            setAsking(false);
            enter();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});

/** The day's refused figures, with the way to put them back in the form. */
export function Reentry(props: ReentryProps): ReactNode {
  const { replaces } = useFormikContext<DayForm>().values;
  const { refused } = props.day;
  return <Refusal {...props} entered={refused.length > 0 && refused.every(({ id }) => replaces.includes(id))} />;
}
