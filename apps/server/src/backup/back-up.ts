import { existsSync, renameSync } from 'node:fs';
import { SetupError } from '../errors';
import { withCheckedCopy } from './copy';

export async function backUp(databaseFile: string, backupFile: string): Promise<void> {
  if (existsSync(backupFile)) throw new SetupError(`${backupFile} already exists. Give the backup a new name.`);
  await withCheckedCopy(databaseFile, backupFile, (copy) => renameSync(copy, backupFile));
}
