// The export format. See docs/subscription-and-data.md.
import type { IsoInstant } from '../dates/isoDate';
import { getContent } from '../records/recordContent';
import type { AnyRecord, ContentByType, RecordType } from '../records/recordTypes';

export const EXPORT_FORMAT = 'keelbook-export';
export const EXPORT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'keelbook.json';

export type ExportedRecord<Type extends RecordType> = ContentByType[Type] & {
  id: string;
  updatedAt: IsoInstant;
};

export interface ExportedScan {
  imageId: string;
  /** Relative to the manifest. */
  path: string;
  byteCount: number;
  crc32: number;
}

export interface ExportManifest {
  format: typeof EXPORT_FORMAT;
  version: typeof EXPORT_VERSION;
  exportedAt: IsoInstant;
  userId: string;
  profile: ExportedRecord<'profile'>;
  documents: ExportedRecord<'document'>[];
  voyages: ExportedRecord<'voyage'>[];
  scans: ExportedScan[];
  /** The images that documents refer to and that the exporting phone could not read. */
  missingImageIds: string[];
}

/** Removes all metadata except `id` and `updatedAt`. Unknown content fields are preserved. */
export function toExportedRecord<Type extends RecordType>(
  record: ExportedRecord<Type>,
): ExportedRecord<Type> {
  const { id, updatedAt } = record;
  return { id, updatedAt, ...getContent(record as unknown as AnyRecord) } as ExportedRecord<Type>;
}
