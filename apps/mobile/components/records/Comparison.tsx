import type { CategoryNames } from '@insights/domain/categories';
import { differences, sideBySide } from '@insights/domain/day-lines';
import type { Figures } from '@insights/domain/figures';
import { formatMoney } from '@insights/domain/money-format';
import type { ReactNode } from 'react';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { classes } from '@/components/ui/classes';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';

export type Ledger = CategoryNames & { currency: string };

/** Null figures are a day with no record. */
export interface Column {
  heading: string;
  figures: Figures | null;
}

const CELL = 'min-w-20 text-right';

/** One copy of a day, or two side by side with the rows that differ in bold. */
export function Comparison({ company, columns }: { company: Ledger; columns: [Column] | [Column, Column] }): ReactNode {
  const [first, second] = columns;
  const rows = sideBySide(first.figures, second?.figures ?? null, company);
  return (
    <View>
      <View aria-hidden className="flex-row justify-end gap-3 pb-1">
        {columns.map(({ heading }) => (
          <Text key={heading} variant="caption" className={classes(CELL, 'font-semibold')}>
            {heading}
          </Text>
        ))}
      </View>
      {rows.map(({ line, from, to }) => {
        const cells = columns.map(({ heading, figures }, index) => ({
          heading,
          text: figures ? formatMoney(index === 0 ? from : to, company.currency) : 'None',
        }));
        const ink = line.isTotal ? 'text-ink' : 'text-warning-ink';
        const weight = (second ? from !== to : line.isTotal) && ['font-semibold', ink];
        return (
          <View
            key={line.key}
            accessible
            testID={`compare ${line.label}`}
            aria-label={[line.label, ...cells.map(({ heading, text }) => `${heading} ${text}`)].join(', ')}
            className="flex-row flex-wrap items-center justify-end gap-x-3 border-t border-line py-1.5"
          >
            <Text variant="secondary" className={classes('min-w-16 flex-1', weight)}>
              {line.label}
            </Text>
            {cells.map(({ heading, text }) => (
              <Text key={heading} variant="secondary" style={TABULAR_FIGURES} className={classes(CELL, weight)}>
                {text}
              </Text>
            ))}
          </View>
        );
      })}
      {columns.map(
        ({ heading, figures }) =>
          figures !== null &&
          figures.note !== '' && (
            <Text key={heading} variant="secondary" className="border-t border-line py-1.5">
              Note ({heading}): {figures.note}
            </Text>
          ),
      )}
    </View>
  );
}

interface ChangesProps {
  company: Ledger;
  from: Figures | null;
  to: Figures | null;
}

/** Only what changed, each figure from and to. */
export function Changes({ company, from, to }: ChangesProps): ReactNode {
  const money = (amount: number): string => formatMoney(amount, company.currency);
  const notes = { from: from?.note ?? '', to: to?.note ?? '' };
  return (
    <View className="gap-1">
      {differences(from, to, company).map((change) => (
        <View
          key={change.line.key}
          accessible
          testID={`change ${change.line.label}`}
          className="flex-row flex-wrap justify-between gap-x-3"
        >
          <Text variant="secondary">{change.line.label}</Text>
          <Text variant="label" style={TABULAR_FIGURES}>
            {from && to ? `${money(change.from)} → ${money(change.to)}` : money(to ? change.to : change.from)}
          </Text>
        </View>
      ))}
      {notes.from !== notes.to && (
        <Text variant="secondary">
          Note: {[notes.from && `“${notes.from}”`, notes.to ? `“${notes.to}”` : 'none'].filter(Boolean).join(' → ')}
        </Text>
      )}
    </View>
  );
}
