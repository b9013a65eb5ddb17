import { BALANCE_LABELS } from '@insights/domain/balance-sheet';
import { dayLabel, momentLabel } from '@insights/domain/date-labels';
import type { Money } from '@insights/domain/money';
import type { Company } from '@insights/domain/schemas/companies';
import type { Snapshot } from '@insights/domain/schemas/snapshots';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { TINTS, type Tone } from '@/components/ui/tones';

interface HalfProps {
  label: string;
  amount: Money;
  currency: string;
  tone: Tone;
}

/** It grows with its figure, so two long figures stack instead of being cut. */
function Half({ label, amount, currency, tone }: HalfProps): ReactNode {
  const { ground, text } = TINTS[tone];
  return (
    <View
      accessible
      testID={`row ${label}`}
      className={classes('min-w-[47%] max-w-full grow items-center gap-0.5 rounded-xl px-2 py-3', ground)}
    >
      <Text variant="label" className={text}>
        {label}
      </Text>
      <Amount amount={amount} currency={currency} className={classes('font-bold', text)} />
    </View>
  );
}

export function NetWorthCard({ snapshot, company }: { snapshot: Snapshot; company: Company }): ReactNode {
  const { currency, timeZone } = company;
  const { netWorth, totalAssets, totalLiabilities } = snapshot;
  return (
    <Card className="gap-3">
      <View accessible testID={`row ${BALANCE_LABELS.netWorth}`} className="items-center gap-0.5 pt-1">
        <Text variant="secondary" className="text-center">
          {BALANCE_LABELS.netWorth} as of {dayLabel(snapshot.asOf)}
        </Text>
        <Amount variant="figure" amount={netWorth} currency={currency} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Half
          label={BALANCE_LABELS.totalAssets}
          amount={totalAssets}
          currency={currency}
          tone={totalAssets < 0 ? 'bad' : 'good'}
        />
        <Half label={BALANCE_LABELS.totalLiabilities} amount={totalLiabilities} currency={currency} tone="warning" />
      </View>
      <Text variant="caption" className="text-center">
        Synced from Tally {momentLabel(snapshot.receivedAt, timeZone)}
      </Text>
    </Card>
  );
}
