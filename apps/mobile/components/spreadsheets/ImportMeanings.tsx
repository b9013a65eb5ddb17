import type { Company } from '@insights/domain/schemas/companies';
import {
  salesMeaning,
  type ImportQuery,
  type ImportReport,
  type LabelMeaning,
} from '@insights/domain/schemas/spreadsheets';
import { counted } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { columnChoices, labelChoices, newCategoryFrom } from '@/lib/spreadsheets/import-meanings';

/** A name that is still open. `Select` shows a value that is none of its choices as it is. */
const UNDECIDED = 'Choose…';

interface MeaningsProps {
  company: Company;
  report: ImportReport;
  choices: ImportQuery;
  onChoose: (change: ImportQuery) => void;
}

function MeaningsCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card className="gap-4">
      <Text variant="strong" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function ColumnMeanings({ company, report, choices: { columns = [] }, onChoose }: MeaningsProps): ReactNode {
  return (
    <MeaningsCard title="What each column holds">
      {report.columns.map(({ index, heading, samples, meaning }) => (
        <Select
          key={index}
          label={heading}
          hint={samples.join('  ·  ') || 'Empty'}
          choices={columnChoices(heading, company, report.newCategories)}
          value={columns.find((chosen) => chosen.index === index)?.meaning ?? meaning}
          onChange={(next) =>
            onChoose({ columns: [...columns.filter((chosen) => chosen.index !== index), { index, meaning: next }] })
          }
        />
      ))}
    </MeaningsCard>
  );
}

export function LabelMeanings({ company, report, choices: { labels = [] }, onChoose }: MeaningsProps): ReactNode {
  const choose = (changes: typeof labels): void =>
    onChoose({
      labels: [...labels.filter(({ label }) => !changes.some((change) => change.label === label)), ...changes],
    });
  const asNewCategories = report.labels.flatMap(({ label, meaning, notSales }) => {
    const name = meaning || notSales ? undefined : newCategoryFrom(label, company);
    return name ? [{ label, meaning: salesMeaning(name) }] : [];
  });
  if (report.labels.length === 0) return null;
  return (
    <MeaningsCard title="What each name stands for">
      {asNewCategories.length > 1 && (
        <Button
          look="tinted"
          label={`Add all ${asNewCategories.length} as new categories`}
          onPress={() => choose(asNewCategories)}
        />
      )}
      {report.labels.map(({ label, rows, meaning }) => (
        <Select<LabelMeaning | typeof UNDECIDED>
          key={label}
          label={label}
          hint={counted(rows, 'row')}
          choices={labelChoices(label, company, report.newCategories)}
          value={labels.find((chosen) => chosen.label === label)?.meaning ?? meaning ?? UNDECIDED}
          onChange={(next) => next !== UNDECIDED && choose([{ label, meaning: next }])}
        />
      ))}
    </MeaningsCard>
  );
}
