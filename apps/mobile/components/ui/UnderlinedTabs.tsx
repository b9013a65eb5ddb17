import type { ReactNode } from 'react';
import type { ChoiceProps } from './Chip';
import { classes } from './classes';
import { View } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UnderlinedTabs<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} className="flex-row border-b border-line bg-card">
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            label={choice.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(choice.value)}
            className={classes(
              'min-h-12 shrink grow items-center justify-center border-b-2 px-2',
              chosen ? 'border-brand-ink' : 'border-transparent',
            )}
          >
            <Text variant="label" className={classes('text-center', chosen ? 'text-brand-ink' : 'text-muted')}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
