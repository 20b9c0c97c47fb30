import { CsvFileError } from '../../lib/csv/CsvFileError';
import { decodeCsvBytes } from '../../lib/csv/parseCsv';
import type { IsoDate } from '../../lib/dates/isoDate';
import type { Language } from '../../lib/localization/languages';
import type { VoyageContent } from '../../lib/seaService/voyage';
import { formatVoyageCsv } from '../../lib/voyageCsv/formatVoyageCsv';
import { parseVoyageTable, type VoyageTable } from '../../lib/voyageCsv/parseVoyageTable';
import type { FilePicker, FileSharer } from '../interfaces/fileExchange';
import { writeAndShareFile } from '../sharing/outgoingFiles';

export interface VoyageFile extends VoyageTable {
  fileName: string;
}

const MAX_CSV_MEGABYTES = 5;

/** Resolves to `null` on cancellation. Rejects with `CsvFileError` for an unreadable file. */
export async function pickVoyageFile(
  filePicker: FilePicker,
  language: Language,
): Promise<VoyageFile | null> {
  const file = await filePicker.pickFile('csv');
  if (!file) return null;
  try {
    if (file.byteCount > MAX_CSV_MEGABYTES * 1_000_000) {
      throw new CsvFileError('tooLarge', { size: MAX_CSV_MEGABYTES });
    }
    const text = decodeCsvBytes(await file.readBytes(0, file.byteCount));
    return { fileName: file.name, ...parseVoyageTable(text, language) };
  } finally {
    await file.deleteCopy();
  }
}

export async function shareVoyageCsv(
  fileSharer: FileSharer,
  voyages: readonly VoyageContent[],
  currentDate: IsoDate,
): Promise<void> {
  const bytes = new TextEncoder().encode(formatVoyageCsv(voyages));
  const metadata = { fileName: `Sea service ${currentDate}.csv`, mimeType: 'text/csv' };
  await writeAndShareFile(fileSharer, metadata, (file) => file.appendBytes(bytes));
}
