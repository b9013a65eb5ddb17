import type { Figures } from '@insights/domain/figures';
import type { DecimalMark } from '@insights/domain/money-parse';
import type { Company } from '@insights/domain/schemas/companies';
import type { FormikProps } from 'formik';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { fitToCompany, formOf, sameText, withChanges } from '@/lib/records/day-form';
import { copyOnShow, type DayState } from '@/lib/draft-queue/day-state';
import { dayKey, type DayCopy, type DayForm } from '@/lib/draft-queue/formats';
import { deviceDecimalMark } from '@/lib/device/locale';
import { useTypedStart } from './useDays';
import { useDrafts } from './useUnsent';

export type ChangeForm = (update: (values: DayForm) => DayForm) => void;

export interface DayFormState {
  formik: RefObject<FormikProps<DayForm> | null>;
  initialValues: DayForm;
  mark: DecimalMark;
  /** The day as it stands now. */
  shown: DayCopy;
  /** The day as it stood when typing began. */
  start: DayCopy;
  isTyped: boolean;
  /** Every change goes through this, which also writes it to the disk. */
  change: ChangeForm;
  enterAgain: (figures: Figures, replaces: string[]) => void;
  discard: () => void;
  /** Puts in the form what someone else has changed since typing began. */
  takeChanges: () => void;
  /** Makes what is typed an edit of the day as it stands now. */
  acceptShown: () => void;
}

/** Binds a Formik form to one company's day. Untouched, it follows the day; once typed in, it keeps its own text. */
export function useDayForm(company: Company, day: DayState): DayFormState {
  const { typed } = useDrafts();
  const key = dayKey(company.id, day.date);
  const formik = useRef<FormikProps<DayForm>>(null);
  const [mark] = useState(deviceDecimalMark);
  const shown = useMemo(() => copyOnShow(day), [day]);
  const typedStart = useTypedStart(company.id, day.date);
  const start = typedStart ?? shown;
  const untouched = useMemo(() => formOf(start.figures, company, mark), [start.figures, company, mark]);

  const currentValues = useCallback(() => {
    const kept = typed.valuesOf(key);
    return kept ? fitToCompany(kept, company) : untouched;
  }, [typed, key, company, untouched]);
  const [initialValues] = useState(currentValues);
  useEffect(() => {
    const values = currentValues();
    if (formik.current && !sameText(formik.current.values, values)) void formik.current.setValues(values);
  }, [currentValues]);

  // Read through a ref, so that `change` stays the same and a change of the day redraws no field.
  const origin = useRef({ start, untouched });
  useEffect(() => {
    origin.current = { start, untouched };
  }, [start, untouched]);

  const change = useCallback<ChangeForm>(
    (update) => {
      if (!formik.current) return;
      const next = update(formik.current.values);
      void formik.current.setValues(next);
      if (sameText(next, origin.current.untouched)) typed.drop(key);
      else typed.keep(key, next, origin.current.start);
    },
    [typed, key],
  );

  return {
    formik,
    initialValues,
    mark,
    shown,
    start,
    isTyped: typedStart !== undefined,
    change,
    enterAgain: (figures, replaces) => change(() => ({ ...formOf(figures, company, mark), replaces })),
    discard: () => change(() => untouched),
    takeChanges: () => change((values) => withChanges(values, untouched, formOf(shown.figures, company, mark))),
    acceptShown() {
      if (sameText(currentValues(), formOf(shown.figures, company, mark))) typed.drop(key);
      else typed.restart(key, shown);
    },
  };
}
