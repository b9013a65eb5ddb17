import type { Company } from '@insights/domain/schemas/companies';
import type { ImportReport } from '@insights/domain/schemas/spreadsheets';
import type { ReactNode } from 'react';
import { Select } from '@/components/ui/Select';
import type { ImportFlow } from '@/hooks/useImport';
import { ColumnMeanings, LabelMeanings } from './ImportMeanings';
import { ImportProblems } from './ImportProblems';
import { ImportQuestions } from './ImportQuestions';
import { ImportSummary, MonthlyTotals } from './ImportSummary';

interface ImportPreviewProps {
  company: Company;
  report: ImportReport;
  flow: Pick<ImportFlow, 'choices' | 'choose'>;
}

export function ImportPreview({ company, report, flow: { choices, choose } }: ImportPreviewProps): ReactNode {
  const meanings = { company, report, choices, onChoose: choose };
  return (
    <>
      {report.sheet !== null && report.sheets.length > 1 && (
        <Select
          label="Sheet"
          choices={report.sheets.map((name) => ({ value: name, label: name }))}
          value={choices.sheet ?? report.sheet}
          onChange={(sheet) => choose({ sheet })}
        />
      )}
      <ImportQuestions questions={report.questions} choices={choices} onChoose={choose} />
      <ImportProblems report={report} />
      <ImportSummary report={report} currency={company.currency} />
      <LabelMeanings {...meanings} />
      <ColumnMeanings {...meanings} />
      <MonthlyTotals months={report.months} currency={company.currency} />
    </>
  );
}
