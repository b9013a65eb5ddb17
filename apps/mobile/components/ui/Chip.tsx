import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { classes } from './classes';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** A radio is one of a set; a checkbox stands alone. */
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
}

export function Chip({ label, chosen, onPress, role = 'radio', leading }: ChipProps): ReactNode {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className="min-h-11 max-w-72 justify-center"
    >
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
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice out of a row that scrolls sideways. It runs to the edges of a parent with the list gutter. */
export function ChipRow<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { width } = useWindowDimensions();
  const row = useRef<ScrollView>(null);
  const centres = useRef(new Map<Value, number>());
  const centreChosen = useCallback(
    (animated: boolean) => {
      const centre = centres.current.get(value);
      if (centre !== undefined) row.current?.scrollTo({ x: Math.max(0, centre - width / 2), animated });
    },
    [value, width],
  );
  useEffect(() => centreChosen(true), [centreChosen]);

  const notePlace = (choice: Value, { x, width: chipWidth }: LayoutRectangle): void => {
    centres.current.set(choice, x + chipWidth / 2);
    if (choice === value) centreChosen(false);
  };

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
        {choices.map((choice) => (
          <View key={String(choice.value)} onLayout={({ nativeEvent }) => notePlace(choice.value, nativeEvent.layout)}>
            <Chip
              label={choice.label}
              leading={choice.leading}
              chosen={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
