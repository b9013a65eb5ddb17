import { FILE_TYPES, type FileFormat } from '@insights/domain/schemas/spreadsheets';
import type { DocumentPickerAsset } from 'expo-document-picker';

export const SPREADSHEET_TYPES = ['.csv', '.tsv', '.txt', '.xlsx', ...Object.values(FILE_TYPES)];

const DOWNLOAD_START_MS = 60_000;

export async function bytesOf({ file, uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  URL.revokeObjectURL(uri);
  return (await file?.arrayBuffer()) ?? new ArrayBuffer(0);
}

export function eraseSharedFiles(): void {
  // A download belongs to the user, and the app keeps no copy.
}

export async function shareFile(name: string, format: FileFormat, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: FILE_TYPES[format] }));
  Object.assign(document.createElement('a'), { href, download: `${name}.${format}` }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
