import { categoryLabel } from '@insights/domain/categories';
import { rangeLabel } from '@insights/domain/date-labels';
import { TREND_SPANS, type TrendCategory, type TrendSpan } from '@insights/domain/trend-series';
import { useCallback, type ReactNode } from 'react';
import { ChipRow, ValueChip, type Choice } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { Stepper } from '@/components/ui/Stepper';
import type { Choose } from '@/hooks/trends/useTrendChoice';
import type { SteppedPeriod } from '@/hooks/trends/useTrendPeriod';
import type { TrendChoice } from '@/store/trend-choices';
import { CategoryDot } from './CategoryDot';

function categoryChoices(categories: readonly TrendCategory[]): Choice<number | null>[] {
  return [
    { value: null, label: 'All' },
    ...categories.map(({ category, removed, slot }) => ({ value: slot, label: categoryLabel(category, removed) })),
  ];
}

function dotOf(slot: number | null): ReactNode {
  return slot !== null && <CategoryDot slot={slot} />;
}

function ShapeSwitch({ bars, choose }: { bars: boolean; choose: Choose }): ReactNode {
  return (
    <IconButton
      bare
      icon={bars ? 'show-chart' : 'stacked-bar-chart'}
      label={bars ? 'Show lines' : 'Show stacked bars'}
      className="-ml-2 -mr-2"
      onPress={() => choose({ bars: !bars })}
    />
  );
}

interface TrendControlsProps {
  stepped: SteppedPeriod;
  choice: TrendChoice;
  /** The category on show, which is none when the remembered one is gone. */
  slot: number | null;
  /** Whether a chart is under them, and so the switch between lines and bars applies. */
  charted: boolean;
  choose: Choose;
}

export function TrendControls({ stepped, choice, slot, charted, choose }: TrendControlsProps): ReactNode {
  const categories = stepped.period?.categories ?? [];
  const { backToToday } = stepped;
  const chooseSpan = (span: TrendSpan): void => {
    backToToday();
    choose({ span });
  };
  const chooseSlot = useCallback((chosen: number | null) => choose({ slot: chosen }), [choose]);
  return (
    <View className="-my-2">
      <View className="flex-row items-center">
        <View role="radiogroup" aria-label="Range" className="flex-1 flex-row flex-wrap gap-x-1.5">
          {TREND_SPANS.map((span) => (
            <ValueChip
              key={span}
              value={span}
              label={`${span} days`}
              chosen={span === choice.span}
              onChange={chooseSpan}
            />
          ))}
        </View>
        {charted && <ShapeSwitch bars={choice.bars} choose={choose} />}
      </View>
      {categories.length > 1 && (
        <ChipRow
          label="Category"
          choices={categoryChoices(categories)}
          value={slot}
          leadingOf={dotOf}
          onChange={chooseSlot}
        />
      )}
      <Stepper title={rangeLabel(stepped.range)} unit="period" onPrevious={stepped.stepBack} onNext={stepped.stepOn} />
    </View>
  );
}
