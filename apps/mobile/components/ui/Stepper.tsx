import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { View } from './primitives';
import { Text } from './Text';

interface StepperProps {
  title: string;
  /** Completes the arrows' labels: "Previous month". */
  unit: string;
  /** An arrow without a handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function Stepper({ title, unit, onPrevious, onNext }: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton bare icon="chevron-left" label={`Previous ${unit}`} disabled={!onPrevious} onPress={onPrevious} />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton bare icon="chevron-right" label={`Next ${unit}`} disabled={!onNext} onPress={onNext} />
    </View>
  );
}
