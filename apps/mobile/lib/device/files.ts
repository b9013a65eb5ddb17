import { FILE_TYPES, type FileFormat } from '@insights/domain/schemas/spreadsheets';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Apps label a CSV file in too many ways for a filter, which would grey out good files. */
export const SPREADSHEET_TYPES = ['*/*'];

const APPLE_TYPES: Record<FileFormat, string> = {
  csv: 'public.comma-separated-values-text',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};

/** Reads the picker's copy of a file, and removes that copy. */
export async function bytesOf({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const copy = new File(uri);
  const bytes = await copy.arrayBuffer();
  copy.delete();
  return bytes;
}

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared-files');

/** The receiving app may read a file after the share sheet has closed, so it stays until this is called. */
export function eraseSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export async function shareFile(name: string, format: FileFormat, bytes: ArrayBuffer): Promise<void> {
  eraseSharedFiles();
  sharedFolder().create();
  const file = new File(sharedFolder(), `${name}.${format}`);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: FILE_TYPES[format], UTI: APPLE_TYPES[format], dialogTitle: name });
}
