import { Children, type ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { Card } from './Card';
import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { View } from './primitives';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

interface RowText {
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ label, caption, icon, tone }: RowText): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label" className={classes(tone === 'bad' && 'text-bad-ink')}>
          {label}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
    </>
  );
}

/** A card of rows with a rule between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text variant="caption" role="heading" className="px-1 pt-2 font-semibold uppercase tracking-wide">
          {title}
        </Text>
      )}
      <Card className="overflow-hidden p-0">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={classes(index > 0 && 'border-t border-line')}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

export function LinkRow({
  onPress,
  trailing,
  ...text
}: RowText & { onPress: () => void; trailing?: ReactNode }): ReactNode {
  return (
    <Touchable label={[text.label, text.caption].filter(Boolean).join(', ')} onPress={onPress} className={ROW}>
      <RowContent {...text} />
      {trailing}
      {text.tone !== 'bad' && <Icon name="chevron-right" />}
    </Touchable>
  );
}

interface ToggleProps extends RowText {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...text }: ToggleProps): ReactNode {
  return (
    <View className={ROW}>
      <RowContent {...text} />
      <Switch aria-label={text.label} value={value} disabled={disabled} onValueChange={onChange} />
    </View>
  );
}

const TICKS = {
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
} as const;

export function Tick({ value, role = 'checkbox' }: { value: boolean; role?: keyof typeof TICKS }): ReactNode {
  return <Icon name={TICKS[role][value ? 'on' : 'off']} size={24} colour={value ? 'brandInk' : 'muted'} />;
}

export function TickRow({
  value,
  disabled,
  onChange,
  role = 'checkbox',
  ...text
}: ToggleProps & { role?: keyof typeof TICKS }): ReactNode {
  return (
    <Touchable
      label={text.label}
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={ROW}
    >
      <RowContent {...text} />
      <Tick value={value} role={role} />
    </Touchable>
  );
}
