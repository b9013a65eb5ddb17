import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@insights/domain/schemas/spreadsheets';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '../api-error';
import { bytesOf, SPREADSHEET_TYPES } from './files';

export interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

/** Null when the user cancels. The bytes are kept, so that what is imported is what was previewed. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES });
  const asset = assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_FILE_BYTES) throw new ApiError(413, { code: 'too_large', message: FILE_TOO_LARGE });
  return { name: asset.name, bytes: await bytesOf(asset) };
}
