import { useState, type ReactNode } from 'react';
import type { ChoiceProps } from './Chip';
import { classes } from './classes';
import { Dialog } from './Dialog';
import { FIELD_BOX, FieldFrame, type FieldFrameProps } from './Field';
import { Icon } from './Icon';
import { View } from './primitives';
import { TickRow } from './Rows';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SelectProps<Value> = ChoiceProps<Value> & FieldFrameProps & { disabled?: boolean };

export function Select<Value>({ choices, value, onChange, disabled, ...frame }: SelectProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = choices.find((choice) => choice.value === value)?.label ?? String(value);
  const choose = (chosen: Value): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={classes(FIELD_BOX, frame.error && 'border-bad-ink')}
      >
        <Text className="flex-1 py-2">{shown}</Text>
        <Icon name="expand-more" />
      </Touchable>
      {open && (
        <Dialog title={frame.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={frame.label} className="-mx-4">
            {choices.map((choice) => (
              <TickRow
                key={String(choice.value)}
                role="radio"
                label={choice.label}
                value={choice.value === value}
                onChange={() => choose(choice.value)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </FieldFrame>
  );
}
