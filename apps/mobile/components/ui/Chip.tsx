import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View as NativeView, type ScrollView as NativeScrollView } from 'react-native';
import { classes } from './classes';
import { ScrollView, View } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A chip of one letter, with the gap after it. */
const NARROWEST_CHIP = 48;

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** A radio is one of a set; a checkbox stands alone. */
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
  ref?: Ref<NativeView>;
}

export function Chip({ label, chosen, onPress, role = 'radio', leading, ref }: ChipProps): ReactNode {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className="relative min-h-11 max-w-72 justify-center web:isolate"
    >
      {ref && <NativeView ref={ref} collapsable={false} style={StyleSheet.absoluteFill} />}
      <View
        className={classes(
          'flex-row items-center gap-1.5 rounded-full border px-4 py-2',
          chosen ? 'border-brand bg-brand' : 'border-field-line bg-card',
        )}
      >
        {leading}
        <Text variant="label" numberOfLines={1} className={classes('shrink', chosen && 'text-on-fill')}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ValueChipProps<Value> extends Choice<Value>, Pick<ChipProps, 'chosen' | 'ref'> {
  onChange: (value: Value) => void;
  leadingOf?: (value: Value) => ReactNode;
}

/** While `onChange` and `leadingOf` keep their identity, a new choice redraws two chips and not all. */
export const ValueChip = memo(function ValueChip<Value>(props: ValueChipProps<Value>): ReactNode {
  const { value, onChange, leadingOf, ...chip } = props;
  return <Chip {...chip} leading={leadingOf?.(value)} onPress={() => onChange(value)} />;
}) as <Value>(props: ValueChipProps<Value>) => ReactNode;

type ChipRowProps<Value> = ChoiceProps<Value> & Pick<ValueChipProps<Value>, 'leadingOf'>;

/** One choice out of a row that scrolls sideways. It runs to the edges of a parent with the list gutter. */
export function ChipRow<Value>({ label, choices, value, onChange, leadingOf }: ChipRowProps<Value>): ReactNode {
  const { width } = useWindowDimensions();
  const row = useRef<NativeScrollView>(null);
  const group = useRef<NativeView>(null);
  const chosenChip = useRef<NativeView>(null);
  const centreChosen = useCallback(
    (animated: boolean) => {
      if (!group.current) return;
      chosenChip.current?.measureLayout(group.current, (x, _y, chipWidth) =>
        row.current?.scrollTo({ x: Math.max(0, x + (chipWidth - width) / 2), animated }),
      );
    },
    [width],
  );
  const centred = useRef(value);
  useEffect(() => {
    if (centred.current !== value) centreChosen(true);
    centred.current = value;
  }, [value, centreChosen]);

  // Chips beyond the edge follow the first frame, so that a long row does not hold its screen up.
  const inSight = choices.findIndex((choice) => choice.value === value) + Math.ceil(width / NARROWEST_CHIP);
  const isWhole = useDeferredValue(true, choices.length <= inSight);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      onContentSizeChange={() => centreChosen(false)}
    >
      <NativeView ref={group} role="radiogroup" aria-label={label} style={styles.row}>
        {(isWhole ? choices : choices.slice(0, inSight)).map((choice) => (
          <ValueChip
            key={String(choice.value)}
            ref={choice.value === value ? chosenChip : undefined}
            chosen={choice.value === value}
            {...choice}
            {...{ onChange, leadingOf }}
          />
        ))}
      </NativeView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8, paddingHorizontal: 16 } });
