import type { ImportQuery, ImportReport } from '@insights/domain/schemas/spreadsheets';
import { counted } from '@insights/domain/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import type { ImportFlow } from '@/hooks/useImport';
import { ApiError, problemOf } from '@/lib/api-error';

const STEP_LABELS = { checking: 'Checking the file…', importing: 'Importing…' };

interface StatusDialogProps {
  report: ImportReport;
  onChoose: (status: ImportQuery['as']) => void;
  onClose: () => void;
}

/** Neither is a default: undoing the wrong one would mean opening every day. */
function StatusDialog({ report: { created, drafts }, onChoose, onClose }: StatusDialogProps): ReactNode {
  return (
    <Dialog title={`Import ${counted(created, 'day')}`} onClose={onClose}>
      <View className="gap-1.5">
        <Button label="Import as closed days" onPress={() => onChoose('closed')} />
        <Text variant="secondary">
          They count in the dashboard and reports at once.
          {drafts > 0 && ` The file marks ${counted(drafts, 'day')} as draft, which will stay so.`}
        </Text>
      </View>
      <View className="gap-1.5">
        <Button label="Import as drafts" look="outline" onPress={() => onChoose('draft')} />
        <Text variant="secondary">They count once you have closed them, one by one.</Text>
      </View>
    </Dialog>
  );
}

function obstacleIn({ problems, questions, created }: ImportReport, choices: ImportQuery): string | undefined {
  if (problems.some(({ question }) => !question)) return 'Fix the problems to import';
  if (questions.some(({ question }) => !choices[question])) return 'Answer above to import';
  return created === 0 ? 'Nothing new to import' : undefined;
}

/** The one next step, or the progress of the step in hand. */
export function ImportAction({ flow }: { flow: ImportFlow }): ReactNode {
  const { progress, failure, preview } = flow;
  const [asking, setAsking] = useState(false);

  if (progress) {
    const label =
      progress.sent < 1 ? `Sending the file… ${Math.round(progress.sent * 100)}%` : STEP_LABELS[progress.step];
    return <Button size="large" look="tinted" busy label={label} />;
  }
  if (failure) {
    const fileIsAtFault = failure instanceof ApiError && ['unreadable_file', 'too_large'].includes(failure.detail.code);
    return (
      <>
        <Notice tone="bad" message={problemOf(failure)} />
        {fileIsAtFault ? (
          <Button size="large" label="Choose another file" onPress={flow.pick} />
        ) : (
          <Button size="large" label="Try again" onPress={flow.checkAgain} />
        )}
      </>
    );
  }
  if (!preview) return <Button size="large" icon="attach-file" label="Choose a file" onPress={flow.pick} />;

  const obstacle = obstacleIn(preview, flow.choices);
  const commit = (status: ImportQuery['as']): void => {
    setAsking(false);
    flow.commit(status);
  };
  return (
    <>
      <Button
        size="large"
        label={obstacle ?? `Import ${counted(preview.created, 'day')}`}
        disabled={obstacle !== undefined}
        onPress={() => setAsking(true)}
      />
      {asking && <StatusDialog report={preview} onChoose={commit} onClose={() => setAsking(false)} />}
    </>
  );
}
