import type { ImportQuery, ImportReport } from '@insights/domain/schemas/spreadsheets';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { pickSpreadsheet, type PickedFile } from '@/lib/device/pick-file';
import { sendImport } from '@/lib/spreadsheets/spreadsheet-calls';
import { toast } from '@/lib/toast';
import { useRefreshCompany } from './useCompanies';

interface Attempt {
  file: PickedFile;
  choices: ImportQuery;
}

export interface ImportFlow {
  fileName: string | undefined;
  choices: ImportQuery;
  /** The latest preview of this file. It stays on show while the next one is made. */
  preview: ImportReport | undefined;
  result: ImportReport | undefined;
  /** Set while the server is at work. `sent` is the share of the file that has gone up. */
  progress: { step: 'checking' | 'importing'; sent: number } | undefined;
  failure: Error | null;
  pick: () => void;
  choose: (change: ImportQuery) => void;
  checkAgain: () => void;
  commit: (status: ImportQuery['as']) => void;
}

/** Previews are mutations and not queries, since queries are kept on the device and these are of use only now. */
export function useImport(companyId: string): ImportFlow {
  const refreshCompany = useRefreshCompany(companyId);
  const [attempt, setAttempt] = useState<Attempt>();
  const [preview, setPreview] = useState<ImportReport>();
  const [sent, setSent] = useState(0);

  const upload = {
    gcTime: 0,
    onMutate: () => setSent(0),
    mutationFn: ({ file, choices }: Attempt) => sendImport(companyId, file, choices, setSent),
  };
  const checking = useMutation(upload);
  // A failure may be only a lost reply, so the figures are fetched anew either way.
  const importing = useMutation({ ...upload, onSettled: () => void refreshCompany() });

  function check(next: Attempt): void {
    setAttempt(next);
    importing.reset();
    checking.mutate(next, { onSuccess: (report) => setPreview(report) });
  }

  function start(file: PickedFile | null): void {
    if (!file) return;
    setPreview(undefined);
    check({ file, choices: {} });
  }

  function choose(change: ImportQuery): void {
    // Answers about one sheet say nothing of another.
    if (attempt) check({ ...attempt, choices: change.sheet ? change : { ...attempt.choices, ...change } });
  }

  const step = importing.isPending ? 'importing' : checking.isPending && 'checking';
  return {
    fileName: attempt?.file.name,
    choices: attempt?.choices ?? {},
    preview,
    result: importing.data,
    progress: step ? { step, sent } : undefined,
    failure: checking.error ?? importing.error,
    pick: () => void pickSpreadsheet().then(start, toast.failure),
    choose,
    checkAgain: () => choose({}),
    commit: (as) => attempt && importing.mutate({ ...attempt, choices: { ...attempt.choices, as, commit: true } }),
  };
}
