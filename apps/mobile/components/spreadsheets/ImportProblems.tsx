import type { ImportReport } from '@insights/domain/schemas/spreadsheets';
import { counted } from '@insights/domain/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';

const SHOWN_AT_FIRST = 5;

/** Questions are problems too, but they have cards of their own. */
export function ImportProblems({ report }: { report: ImportReport }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const problems = report.problems.filter(({ question }) => !question);
  const count = report.problemCount - (report.problems.length - problems.length);
  const shown = showsAll ? problems : problems.slice(0, SHOWN_AT_FIRST);
  if (count === 0) return null;
  return (
    <Card className="gap-3 border-bad-ink">
      <View role="alert">
        <Text variant="strong" className="text-bad-ink">
          {counted(count, 'problem')} to fix first
        </Text>
        <Text variant="secondary">Change a meaning below, or correct the file and choose it again.</Text>
      </View>
      {shown.map(({ row, message }, place) => (
        <Text key={place} variant="secondary" className="text-ink">
          <Text variant="label" className="font-bold">{`Row ${row}: `}</Text>
          {message}
        </Text>
      ))}
      {shown.length < problems.length && (
        <Button look="plain" size="small" label="Show the rest" onPress={() => setShowsAll(true)} />
      )}
      {showsAll && shown.length < count && <Text variant="secondary">And {count - shown.length} more.</Text>}
    </Card>
  );
}
