import type { Company } from '@insights/domain/schemas/companies';
import type { FileFormat } from '@insights/domain/schemas/spreadsheets';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { StateMessage } from '@/components/ui/StateMessage';
import { shareTemplate } from '@/lib/spreadsheets/spreadsheet-calls';
import { toast } from '@/lib/toast';

export function ImportStart({ company }: { company: Company }): ReactNode {
  const template = useMutation({
    mutationFn: (format: FileFormat) => shareTemplate(company, format),
    onError: toast.failure,
  });
  const templateRow = (format: FileFormat, label: string): ReactNode => (
    <LinkRow
      icon="file-download"
      label={label}
      caption={
        template.isPending && template.variables === format ? 'Getting it ready…' : "With this company's columns"
      }
      onPress={() => template.mutate(format)}
    />
  );
  return (
    <>
      <StateMessage
        icon="upload-file"
        title="Bring in your spreadsheet"
        message="An Excel or CSV file, with a row for each day or a row for each sale. You see a preview first, and days that already have a record are never changed."
      />
      <RowGroup title="Or start from a template">
        {templateRow('xlsx', 'Excel template')}
        {templateRow('csv', 'CSV template')}
      </RowGroup>
    </>
  );
}
