import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColourName } from '@/constants/tokens';
import { useColours } from '@/hooks/useColours';
import { View } from './primitives';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decoration only: the control around it carries the label. Its box holds its place while the font loads. */
export function Icon({ name, size = 20, colour = 'muted' }: IconProps): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colours[colour]} />
    </View>
  );
}
