import type { DayRange } from '@insights/domain/calendar';
import type { Company } from '@insights/domain/schemas/companies';
import {
  importQuerySchema,
  importReportSchema,
  type FileFormat,
  type ImportQuery,
  type ImportReport,
} from '@insights/domain/schemas/spreadsheets';
import { ask, companyPath, send } from '../api';
import { shareFile } from '../device/files';
import type { PickedFile } from '../device/pick-file';

/** Ten megabytes take minutes on a weak signal. */
const FILE_TIMEOUT_MS = 5 * 60_000;
/** 50 characters of any script, with the dates, fit the 255 bytes that phones allow a file's name. */
const LONGEST_NAME = 50;

type NamedCompany = Pick<Company, 'id' | 'name'>;

export function sendImport(
  companyId: string,
  file: PickedFile,
  query: ImportQuery,
  onSent: (share: number) => void,
): Promise<ImportReport> {
  return ask(importReportSchema, {
    method: 'POST',
    path: companyPath(companyId, '/import'),
    params: importQuerySchema.encode(query),
    body: file.bytes,
    contentType: 'application/octet-stream',
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onSent(progress ?? 0),
  });
}

async function fetchAndShare(
  company: NamedCompany,
  route: string,
  title: string,
  params: { format: FileFormat },
): Promise<void> {
  const path = companyPath(company.id, route);
  const bytes = await send({ path, params, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS });
  const name = [...company.name.replace(/[\s\\/:*?"<>|#%.[\]]+/g, ' ')].slice(0, LONGEST_NAME).join('');
  await shareFile(`${name} ${title}`.trim(), params.format, bytes as ArrayBuffer);
}

export function shareTemplate(company: NamedCompany, format: FileFormat): Promise<void> {
  return fetchAndShare(company, '/import-template', 'template', { format });
}

/** Without a range, every record. */
export function shareExport(company: NamedCompany, format: FileFormat, range?: DayRange): Promise<void> {
  return fetchAndShare(company, '/export', range ? `${range.from} to ${range.to}` : 'records', { format, ...range });
}
