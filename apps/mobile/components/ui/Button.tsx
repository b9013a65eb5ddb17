import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColourName } from '@/constants/tokens';
import { useColours } from '@/hooks/useColours';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  solid: { box: 'bg-brand', text: 'text-on-fill', icon: 'onFill' },
  outline: { box: 'border border-field-line bg-card', text: 'text-ink', icon: 'ink' },
  tinted: { box: 'bg-brand-tint', text: 'text-brand-ink', icon: 'brandInk' },
  plain: { box: '', text: 'text-brand-ink', icon: 'brandInk' },
  danger: { box: 'bg-bad', text: 'text-on-fill', icon: 'onFill' },
  plainDanger: { box: '', text: 'text-bad-ink', icon: 'badInk' },
} satisfies Record<string, { box: string; text: string; icon: ColourName }>;

const SIZES = { large: 'min-h-14 px-5', medium: 'min-h-12 px-4', small: 'min-h-11 px-3' };

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  look?: keyof typeof LOOKS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  look = 'solid',
  size = 'medium',
  icon,
  busy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const colours = useColours();
  const { box, text, icon: iconColour } = LOOKS[look];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      className={classes('flex-row items-center justify-center gap-2 rounded-xl py-2', SIZES[size], box, className)}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[iconColour]} />}
      {!busy && icon && <Icon name={icon} size={18} colour={iconColour} />}
      <Text
        variant={size === 'large' ? 'strong' : 'label'}
        className={classes('shrink text-center font-semibold', text)}
      >
        {label}
      </Text>
    </Touchable>
  );
}
