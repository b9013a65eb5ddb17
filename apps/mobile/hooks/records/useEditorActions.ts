import { dayLabel } from '@insights/domain/date-labels';
import type { Figures } from '@insights/domain/figures';
import type { Company } from '@insights/domain/schemas/companies';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { onlineManager } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { figuresIn, firstUnreadable, hasNoAmounts, noteProblem, sameCopy } from '@/lib/records/day-form';
import type { DayState } from '@/lib/draft-queue/day-state';
import type { DayForm } from '@/lib/draft-queue/formats';
import { buzz } from '@/lib/device/haptics';
import { toast } from '@/lib/toast';
import { useDayEdits } from './useDayEdits';
import type { DayFormState } from './useDayForm';

export type Intent = 'save' | 'submit' | 'close' | 'remove';

const DONE: Record<Intent, string> = { save: 'saved', submit: 'submitted', close: 'closed', remove: 'deleted' };

interface EditorActions {
  /** What is under way. */
  busy: Intent | null;
  problem: string | undefined;
  /** Set when a close met figures that the owner had not seen. */
  change: { seen: Figures | null; now: DailyRecord } | undefined;
  acceptChange: () => void;
  press: (intent: Intent) => void;
}

interface EditorParts {
  company: Company;
  day: DayState;
  form: DayFormState;
  focus: (field: string) => void;
  onDone: () => void;
}

/** Joins the editor's buttons to one form: checks it, does what was pressed, and says how that went. */
export function useEditorActions({ company, day, form, focus, onDone }: EditorParts): EditorActions {
  const edits = useDayEdits(company, day, form.start, onDone);
  const pressed = useRef(false);
  // An untouched form follows the day, so it can come to hold figures that were not there when it was opened.
  const seen = useRef([form.start.figures]);
  const [busy, setBusy] = useState<Intent | null>(null);
  const [problem, setProblem] = useState<string>();
  const [change, setChange] = useState<EditorActions['change']>();

  function problemIn(values: DayForm): string | undefined {
    const field = firstUnreadable(values, form.mark) ?? (noteProblem(values.note) && 'note');
    if (field) focus(field);
    if (field) return 'Correct the marked field first.';
    return form.start.figures === null && hasNoAmounts(values) ? 'Enter an amount, or choose No trading.' : undefined;
  }

  async function run(intent: Intent, values: DayForm): Promise<string | undefined> {
    const fault = intent === 'remove' ? undefined : problemIn(values);
    if (fault !== undefined) return fault;
    const figures = figuresIn(values, form.mark);
    if (intent === 'close') {
      if (day.record && !seen.current.some((copy) => sameCopy(copy, form.start.figures, company))) {
        setChange({ seen: seen.current[0] ?? null, now: day.record });
        return 'The figures changed after you opened this day.';
      }
      seen.current.push(figures);
      // The others wait only for the disk, too briefly for a spinner.
      setBusy(intent);
    }
    const failure = await edits[intent]({ figures, replaces: values.replaces });
    if (failure?.changedTo) setChange({ seen: form.start.figures, now: failure.changedTo });
    return failure?.problem;
  }

  // Not through Formik's submit, which draws the form twice before it starts.
  async function carryOut(intent: Intent): Promise<void> {
    const formik = form.formik.current;
    if (pressed.current || !formik) return;
    pressed.current = true;
    setProblem(undefined);
    const fault = await run(intent, formik.values);
    buzz(fault === undefined ? 'success' : 'error');
    if (fault === undefined) {
      const later = onlineManager.isOnline() ? '' : ' on this phone. It uploads when you are back online.';
      return toast.done(`${dayLabel(day.date, 'short')} ${DONE[intent]}${later}`);
    }
    pressed.current = false;
    formik.setStatus('refused');
    setBusy(null);
    setProblem(fault);
  }

  return {
    busy,
    problem,
    change,
    acceptChange() {
      seen.current = [form.shown.figures];
      form.acceptShown();
      setChange(undefined);
      setProblem(undefined);
    },
    press: (intent) => void carryOut(intent),
  };
}
