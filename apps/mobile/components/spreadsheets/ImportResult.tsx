import { rangeLabel } from '@insights/domain/date-labels';
import type { ImportReport } from '@insights/domain/schemas/spreadsheets';
import { counted, listed } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';

interface ImportResultProps {
  result: ImportReport;
  onSheet: (sheet: string) => void;
}

export function ImportResult({ result, onSheet }: ImportResultProps): ReactNode {
  const { created, skipped, span, newCategories, sheets, sheet } = result;
  const nextSheet = sheets[sheets.indexOf(sheet ?? '') + 1];
  const lines = [
    span && rangeLabel(span),
    skipped > 0 && `${counted(skipped, 'day')} already had a record, and did not change.`,
    newCategories.length > 0 && `Added to your categories: ${listed(newCategories)}.`,
  ];
  return (
    <StateMessage
      icon="task-alt"
      title={`${counted(created, 'day')} imported`}
      message={lines.filter(Boolean).join('\n')}
    >
      {nextSheet !== undefined && (
        <Button look="tinted" className="mt-3" label={`Next sheet: ${nextSheet}`} onPress={() => onSheet(nextSheet)} />
      )}
    </StateMessage>
  );
}
