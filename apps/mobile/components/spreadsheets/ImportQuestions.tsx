import type { ImportQuery, ImportQuestion, ImportReport } from '@insights/domain/schemas/spreadsheets';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { TickRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';

interface Wording {
  title: string;
  answers: { label: string; value: ImportQuery[ImportQuestion] }[];
}

const WORDING: Record<ImportQuestion, Wording> = {
  dateOrder: {
    title: 'Day or month first?',
    answers: [
      { label: 'Day first, as in 31/03/2026', value: 'dmy' },
      { label: 'Month first, as in 03/31/2026', value: 'mdy' },
    ],
  },
  decimalMark: {
    title: 'Point or comma?',
    answers: [
      { label: 'A point, as in 1,250.50', value: '.' },
      { label: 'A comma, as in 1.250,50', value: ',' },
    ],
  },
  round: { title: 'Round the amounts?', answers: [{ label: 'Round each to two decimals', value: true }] },
  addUp: { title: 'Add rows together?', answers: [{ label: 'Add up the rows of each date', value: true }] },
  dateAbove: { title: 'Use the date above?', answers: [{ label: 'Give such sales the date above them', value: true }] },
  leaveOut: { title: 'Leave these amounts out?', answers: [{ label: 'Import without them', value: true }] },
};

interface ImportQuestionsProps {
  questions: ImportReport['questions'];
  choices: ImportQuery;
  onChoose: (change: ImportQuery) => void;
}

export function ImportQuestions({ questions, choices, onChoose }: ImportQuestionsProps): ReactNode {
  return questions.map(({ question, row, message }) => {
    const { title, answers } = WORDING[question];
    const isYesOrNo = answers.length === 1;
    return (
      <Card key={question} className={choices[question] ? 'pb-1' : 'border-warning-ink pb-1'}>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{`Row ${row}: ${message}`}</Text>
        <View role={isYesOrNo ? undefined : 'radiogroup'} aria-label={isYesOrNo ? undefined : title} className="-mx-4">
          {answers.map(({ label, value }) => (
            <TickRow
              key={label}
              role={isYesOrNo ? 'checkbox' : 'radio'}
              label={label}
              value={choices[question] === value}
              onChange={(ticked) => onChoose({ [question]: isYesOrNo ? ticked : value })}
            />
          ))}
        </View>
      </Card>
    );
  });
}
