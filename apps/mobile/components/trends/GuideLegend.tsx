import { memo, type ReactNode } from 'react';
import { StrokeKey } from '@/components/charts/StrokeKey';
import type { Stroke } from '@/components/charts/strokes';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LineKey } from '@/store/trend-choices';
import { guidesOf, type Drawing } from './drawing';

interface GuideToggleProps extends Stroke {
  line: LineKey;
  label: string;
  shown: boolean;
  onToggle: (key: LineKey) => void;
}

/** It takes no amounts, so a change of range leaves it alone. */
const GuideToggle = memo(function GuideToggle(props: GuideToggleProps): ReactNode {
  const { line, label, shown, onToggle, ...stroke } = props;
  return (
    <Touchable
      label={label}
      role="checkbox"
      aria-checked={shown}
      className="min-h-11 justify-center"
      onPress={() => onToggle(line)}
    >
      <View
        className={classes(
          'flex-row items-center gap-1.5 rounded-full border px-2.5 py-1.5',
          shown ? 'border-quiet bg-quiet' : 'border-field-line',
        )}
      >
        {shown ? <StrokeKey {...stroke} /> : <Icon name="add" size={16} />}
        <Text variant="caption" className={classes('font-medium', shown && 'text-ink')}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

interface GuideLegendProps {
  drawing: Drawing;
  bars: boolean;
  hiddenLines: readonly LineKey[];
  onToggle: (key: LineKey) => void;
}

/** Shows and hides the total, the comparison and the average. One that is off has a plus in place of its key. */
export const GuideLegend = memo(function GuideLegend(props: GuideLegendProps): ReactNode {
  const { drawing, bars, hiddenLines, onToggle } = props;
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {guidesOf(drawing, bars).map(({ key, label, stroke }) => (
        <GuideToggle key={key} line={key} shown={!hiddenLines.includes(key)} {...{ label, onToggle }} {...stroke} />
      ))}
    </View>
  );
});
