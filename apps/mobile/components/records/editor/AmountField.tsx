import { currencySign, formatMoney } from '@insights/domain/money-format';
import { parseAmount, type DecimalMark } from '@insights/domain/money-parse';
import { isFarAbove, type Norm } from '@insights/domain/usual';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, type TextInput } from 'react-native';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { Field } from '@/components/ui/Field';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { fittingSize } from '@/lib/fitting-size';

/** A longer label would wrap in half a row, and its field would sit lower than its neighbour. */
const LONGEST_PAIRED_LABEL = 18;
const FIELD_TEXT_SIZE = 16;
/** The form's gutter, half the gap between two fields, and a field's own borders and padding. */
const FIELD_INSETS = 20 + 6 + 26;

/** Shared by all of a form's amount fields, and the same from one keystroke to the next. */
export interface FieldWiring {
  currency: string;
  mark: DecimalMark;
  inputs: Map<string, TextInput | null>;
  onChange: (name: string, text: string) => void;
}

interface AmountFieldProps {
  name: string;
  label: string;
  text: string;
  /** The field that Next moves to. */
  next: string;
  norm: Norm | undefined;
  hint?: string;
  warning?: string;
  /** This field has stopped a save. */
  blocksSave: boolean;
  wiring: FieldWiring;
}

/** Small enough for half a row, so that no digit is cut. */
function GroupedAmount({ figure }: { figure: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(FIELD_TEXT_SIZE * fontScale, fittingSize(figure, width / 2 - FIELD_INSETS, fontScale));
  return (
    <Text allowFontScaling={false} style={{ ...TABULAR_FIGURES, fontSize, lineHeight: fontSize * 1.5 }}>
      {figure}
    </Text>
  );
}

export const AmountField = memo(function AmountField(props: AmountFieldProps): ReactNode {
  const { name, label, text, next, norm, blocksSave, wiring } = props;
  const { currency, mark, inputs, onChange } = wiring;
  const [typing, setTyping] = useState(false);
  const register = useCallback((input: TextInput | null) => void inputs.set(name, input), [inputs, name]);

  const parsed = parseAmount(text, mark);
  // "1," is on its way to "1,000", so an error waits until the field is left.
  const error = !parsed.ok && (blocksSave || !typing) ? parsed.problem : undefined;
  const slip = parsed.ok && norm && isFarAbove(parsed.amount, norm);
  const warning = slip ? `Usually about ${formatMoney(norm.typical, currency)}. Is this right?` : props.warning;

  return (
    <View className={label.length > LONGEST_PAIRED_LABEL ? 'w-full gap-1.5 px-1.5' : 'w-1/2 gap-1.5 px-1.5'}>
      <Field
        ref={register}
        label={label}
        prefix={currencySign(currency)}
        placeholder="0"
        atRest={parsed.ok && text !== '' && <GroupedAmount figure={formatMoney(parsed.amount, currency)} />}
        value={text}
        error={error}
        hint={props.hint}
        keyboardType="decimal-pad"
        // iOS's decimal keypad has no return key, and this gives it a bar with one.
        returnKeyType="next"
        submitBehavior="submit"
        autoComplete="off"
        style={TABULAR_FIGURES}
        onChangeText={(typed) => onChange(name, typed)}
        onSubmitEditing={() => inputs.get(next)?.focus()}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
      {warning !== undefined && (
        <Text variant="caption" role="status" className="font-medium text-warning-ink">
          {warning}
        </Text>
      )}
    </View>
  );
});
