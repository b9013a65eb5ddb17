import type { FileFormat } from '@insights/domain/schemas/spreadsheets';
import type { ReactNode } from 'react';
import { RangeFields } from '@/components/spreadsheets/RangeFields';
import { RowGroup, TickRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { allRecords } from '@/lib/spreadsheets/export-periods';
import { shareExport } from '@/lib/spreadsheets/spreadsheet-calls';

const FORMATS: { value: FileFormat; label: string; caption: string }[] = [
  { value: 'xlsx', label: 'Excel workbook', caption: 'For Excel and Google Sheets' },
  { value: 'csv', label: 'CSV file', caption: 'For other programs' },
];

export function ExportScreen(): ReactNode {
  const company = useActiveCompany();
  const today = useToday(company.timeZone);
  const everything = allRecords(company, today).range;
  // Until a range is chosen it follows the company, whose first record may be news still on its way.
  const form = useForm<{ format: FileFormat; range?: typeof everything }>({
    initialValues: { format: 'xlsx' },
    submit: ({ format, range }) => shareExport(company, format, range),
  });
  const header = { title: 'Export records', subtitle: company.name };

  if (company.firstRecordDate === null)
    return (
      <Sheet {...header}>
        <StateMessage icon="table-view" title="Nothing to export yet" message="Days appear here once they are saved." />
      </Sheet>
    );

  return (
    <Sheet {...header} footer={<SubmitButton form={form} icon="ios-share" label="Export" />}>
      <RangeFields
        company={company}
        today={today}
        range={form.values.range ?? everything}
        onChange={(range) => void form.setFieldValue('range', range)}
      />
      <RowGroup title="Format">
        {FORMATS.map(({ value, ...text }) => (
          <TickRow
            key={value}
            role="radio"
            {...text}
            value={value === form.values.format}
            onChange={() => void form.setFieldValue('format', value)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">
        The file has a row for each draft and closed day, with its status, amounts, note and totals. Drafts that are
        still waiting on a phone are not in it.
      </Text>
    </Sheet>
  );
}
