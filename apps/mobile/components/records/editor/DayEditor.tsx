import type { Day } from '@insights/domain/calendar';
import { Formik, setIn } from 'formik';
import { useMemo, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/primitives';
import { FormBody } from '@/components/ui/Sheet';
import { useActiveCompany, useCan } from '@/hooks/useActiveCompany';
import { useDayForm } from '@/hooks/records/useDayForm';
import { useEditorActions, type Intent } from '@/hooks/records/useEditorActions';
import { useLastCosts } from '@/hooks/records/useLastCosts';
import { useLeaveScreen } from '@/hooks/useLeaveScreen';
import { usePastDays } from '@/hooks/records/useRecords';
import type { DayState } from '@/lib/draft-queue/day-state';
import { ChangedFiguresDialog } from '../ChangedFiguresDialog';
import { DraftNotices } from '../day/DraftNotices';
import type { FieldWiring } from './AmountField';
import { AmountFields, FieldGroup, Note } from './DayFields';
import { DeleteDraft } from './DeleteDraft';
import { ChangedMeanwhile, RestoredNotice } from './EditorNotices';
import { LiveTotals } from './LiveTotals';
import { Reentry } from './Reentry';
import { CopyCosts, NoTrading } from './Shortcuts';

const BUTTON_LABELS = { save: 'Save draft', submit: 'Submit for closing', close: 'Close record' };

interface DayEditorProps {
  day: DayState;
  today: Day;
  /** Opens with the figures that were not applied. */
  reenter: boolean;
  connectionNotice: ReactNode;
}

/** Draws once for each change of the day. Keystrokes reach only the parts that read Formik's context. */
export function DayEditor({ day, today, reenter, connectionNotice }: DayEditorProps): ReactNode {
  const company = useActiveCompany();
  const isOwner = useCan('reviewDays');
  const past = usePastDays(company, day.date);
  const lastCosts = useLastCosts(company.id, day.date, past);
  const form = useDayForm(company, day);
  const { mark, change } = form;
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const focus = (field: string): void => inputs.get(field)?.focus();
  const actions = useEditorActions({ company, day, form, focus, onDone: useLeaveScreen() });

  const wiring = useMemo<FieldWiring>(
    () => ({
      currency: company.currency,
      mark,
      inputs,
      onChange: (name, text) => change((values) => setIn(values, name, text)),
    }),
    [company.currency, mark, inputs, change],
  );

  const takeChanges = (): void => {
    form.takeChanges();
    actions.acceptChange();
  };
  const buttonFor = (intent: Exclude<Intent, 'remove'>) => ({
    label: BUTTON_LABELS[intent],
    busy: actions.busy === intent,
    disabled: actions.busy !== null,
    onPress: () => actions.press(intent),
  });
  const footer = (
    <>
      {actions.problem !== undefined && <Notice tone="bad" message={actions.problem} />}
      <LiveTotals currency={company.currency} mark={mark} />
      <View className="flex-row gap-2">
        <Button look="outline" className="shrink grow" {...buttonFor('save')} />
        <Button className="shrink grow" {...buttonFor(isOwner ? 'close' : 'submit')} />
      </View>
    </>
  );

  return (
    <Formik
      innerRef={form.formik}
      initialValues={form.initialValues}
      validateOnChange={false}
      onSubmit={() => actions.press('save')}
    >
      <FormBody footer={footer}>
        {actions.busy === null && <ChangedMeanwhile company={company} day={day} form={form} onTake={takeChanges} />}
        {connectionNotice}
        <DraftNotices day={day} />
        <RestoredNotice form={form} />
        <Reentry day={day} form={form} atOnce={reenter} />
        <FieldGroup title="Sales" shortcut={<NoTrading isToday={day.date === today} change={change} />}>
          <AmountFields group="sales" company={company} past={past} wiring={wiring} />
        </FieldGroup>
        <FieldGroup title="Costs" shortcut={lastCosts && <CopyCosts source={lastCosts} mark={mark} change={change} />}>
          <AmountFields group="costs" company={company} past={past} wiring={wiring} />
        </FieldGroup>
        <Note wiring={wiring} />
        {isOwner && <Button look="tinted" {...buttonFor('submit')} />}
        <DeleteDraft day={day} onDelete={() => actions.press('remove')} />
        {actions.change && <ChangedFiguresDialog company={company} {...actions.change} onSeen={actions.acceptChange} />}
      </FormBody>
    </Formik>
  );
}
