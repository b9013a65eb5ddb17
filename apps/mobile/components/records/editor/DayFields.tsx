import { amountLine, linesOf, salesLine } from '@insights/domain/day-lines';
import { AMOUNT_FIELDS, MAX_NOTE, totalsOf, type Figures } from '@insights/domain/figures';
import type { Company } from '@insights/domain/schemas/companies';
import { normOf } from '@insights/domain/usual';
import { useFormikContext } from 'formik';
import { memo, useMemo, type ReactNode } from 'react';
import { Field } from '@/components/ui/Field';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { figuresIn, firstUnreadable, noteProblem, salesFieldName } from '@/lib/records/day-form';
import type { DayForm } from '@/lib/draft-queue/formats';
import { AmountField, type FieldWiring } from './AmountField';

const NOTE = 'note';
/** More than a phone's screen holds. */
const FIRST_FIELDS = 14;

const NoteField = memo(function NoteField({ text, wiring }: { text: string; wiring: FieldWiring }): ReactNode {
  return (
    <Field
      multiline
      ref={(input) => void wiring.inputs.set(NOTE, input)}
      label="Note"
      placeholder="Anything unusual about the day"
      value={text}
      error={noteProblem(text)}
      hint={text.length > MAX_NOTE * 0.8 ? `${text.length} of ${MAX_NOTE} characters` : undefined}
      onChangeText={(typed) => wiring.onChange(NOTE, typed)}
    />
  );
});

export function FieldGroup({
  title,
  shortcut,
  children,
}: Record<'title' | 'shortcut' | 'children', ReactNode>): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {shortcut}
      </View>
      <View className="-mx-1.5 flex-row flex-wrap gap-y-4">{children}</View>
    </View>
  );
}

interface FieldsProps {
  company: Company;
  past: readonly Figures[];
  wiring: FieldWiring;
}

/** Hears every keystroke, and hands each field its own text, so that only the one that changed is drawn again. */
export function AmountFields({ group, company, past, wiring }: FieldsProps & { group: 'sales' | 'costs' }): ReactNode {
  const { values, status } = useFormikContext<DayForm>();
  const isDrawn = useAfterFirstFrame();
  const norms = useMemo(() => {
    const typedLines = linesOf(company, []).filter(({ isTotal }) => !isTotal);
    return new Map(typedLines.map((line) => [line.key, normOf(line, past) ?? undefined]));
  }, [company, past]);

  const fields = [
    ...values.sales.map(({ category, text }, index) => ({
      name: salesFieldName(index),
      line: salesLine(category, company),
      text,
    })),
    ...AMOUNT_FIELDS.map((name) => ({ name, line: amountLine(name), text: values[name] })),
  ];
  const unreadable = status === 'refused' ? firstUnreadable(values, wiring.mark) : undefined;
  const firstCost = fields.findIndex(({ name }) => name === 'directCost');
  const returnsExceedSales = group === 'sales' && totalsOf(figuresIn(values, wiring.mark)).netRevenue < 0;
  const [from, to] = group === 'sales' ? [0, firstCost] : [firstCost, fields.length];

  return fields
    .slice(from, isDrawn ? to : Math.min(to, FIRST_FIELDS))
    .map(({ name, line, text }, index) => (
      <AmountField
        key={line.key}
        name={name}
        label={line.label}
        text={text}
        next={fields[from + index + 1]?.name ?? NOTE}
        norm={norms.get(line.key)}
        hint={name === 'returns' ? 'Taken off the sales' : undefined}
        warning={name === 'returns' && returnsExceedSales ? 'Returns are more than the sales.' : undefined}
        blocksSave={name === unreadable}
        wiring={wiring}
      />
    ));
}

export function Note({ wiring }: { wiring: FieldWiring }): ReactNode {
  return <NoteField text={useFormikContext<DayForm>().values.note} wiring={wiring} />;
}
