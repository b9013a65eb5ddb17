import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useChartWidth } from './useChartWidth';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { fittingSize } from '@/lib/fitting-size';

/** A card's one large figure, whole on one line and of one height whatever it says. */
export function Headline({ text, muted = false }: { text: string; muted?: boolean }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fontSize = fittingSize(text, useChartWidth(), fontScale);
  return (
    <Text
      variant="figure"
      testID="headline"
      allowFontScaling={false}
      numberOfLines={1}
      className={classes(muted && 'text-muted')}
      style={{ ...TABULAR_FIGURES, fontSize, lineHeight: 32 * fontScale }}
    >
      {text}
    </Text>
  );
}
