import { BALANCE_LABELS } from '@insights/domain/balance-sheet';
import type { Snapshot } from '@insights/domain/schemas/snapshots';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';

const SIDES = [
  { title: 'Assets', fields: ['currentAssets', 'fixedAssets'] },
  { title: 'Liabilities', fields: ['currentLiabilities', 'loans', 'otherLiabilities'] },
] as const;

export function BalanceRows({ snapshot, currency }: { snapshot: Snapshot; currency: string }): ReactNode {
  return (
    <>
      <Card className="py-1">
        <ValueRow strong label={BALANCE_LABELS.workingCapital} caption="Current assets less current liabilities">
          <Amount amount={snapshot.workingCapital} currency={currency} />
        </ValueRow>
      </Card>
      {SIDES.map(({ title, fields }) => (
        <Card key={title} className="pb-1 pt-3">
          <Text variant="strong" role="heading">
            {title}
          </Text>
          {fields.map((field, index) => (
            <ValueRow key={field} label={BALANCE_LABELS[field]} divided={index > 0}>
              <Amount amount={snapshot[field]} currency={currency} />
            </ValueRow>
          ))}
        </Card>
      ))}
    </>
  );
}
