import { ValidationError, type Schema } from 'yup';

import { mapInBatches } from '../async/mapInBatches';
import { MAX_PAGE_COUNT } from '../callables/extractDocument';
import { MAX_DOCUMENT_COUNT } from '../documents/vaultDocument';
import { MAX_VOYAGE_COUNT } from '../seaService/voyage';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  MANIFEST_FILE_NAME,
  toExportedRecord,
  type ExportManifest,
} from './exportManifest';
import {
  exportedDocumentSchema,
  exportedScanSchema,
  exportedVoyageSchema,
  manifestSchema,
} from './exportSchemas';
import { ImportFileError } from './ImportFileError';

function parseJson(bytes: Uint8Array): { format?: unknown; version?: unknown } | null {
  try {
    return JSON.parse(new TextDecoder().decode(bytes)) as object | null;
  } catch (error) {
    throw new ImportFileError('invalidManifest', MANIFEST_FILE_NAME, { cause: error });
  }
}

function validateValue(schema: Schema, value: unknown, parentPath?: string): void {
  try {
    schema.validateSync(value, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ImportFileError(
      'invalidManifest',
      [parentPath, error.path].filter(Boolean).join('.'),
    );
  }
}

async function validateElements(schema: Schema, elements: readonly unknown[], path: string) {
  await mapInBatches(elements, (element, index) =>
    validateValue(schema, element, `${path}[${index}]`),
  );
}

function assertWithinLimits({ documents, voyages, scans }: ExportManifest): void {
  const isWithinLimits =
    documents.length <= MAX_DOCUMENT_COUNT &&
    voyages.length <= MAX_VOYAGE_COUNT &&
    scans.length <= MAX_DOCUMENT_COUNT * MAX_PAGE_COUNT;
  if (!isWithinLimits) throw new ImportFileError('tooLarge');
}

function assertConsistentIds(manifest: ExportManifest): void {
  for (const listName of ['documents', 'voyages'] as const) {
    const ids = manifest[listName].map(({ id }) => id);
    if (new Set(ids).size < ids.length) throw new ImportFileError('invalidManifest', listName);
  }
  const { documents, scans, missingImageIds } = manifest;
  const listedIds = new Set([...scans.map(({ imageId }) => imageId), ...missingImageIds]);
  if (!documents.every(({ imageIds }) => imageIds.every((imageId) => listedIds.has(imageId)))) {
    throw new ImportFileError('invalidManifest', 'scans');
  }
}

/** Rejects with `ImportFileError` unless `bytes` is a valid manifest of a supported version. */
export async function parseManifest(bytes: Uint8Array): Promise<ExportManifest> {
  const json = parseJson(bytes);
  if (json?.format !== EXPORT_FORMAT) throw new ImportFileError('notExport');
  if (json.version !== EXPORT_VERSION) {
    const isNewer = Number(json.version) > EXPORT_VERSION;
    throw new ImportFileError(isNewer ? 'unsupportedVersion' : 'invalidManifest', 'version');
  }
  validateValue(manifestSchema, json);
  const manifest = json as ExportManifest;
  assertWithinLimits(manifest);
  await validateElements(exportedDocumentSchema, manifest.documents, 'documents');
  await validateElements(exportedVoyageSchema, manifest.voyages, 'voyages');
  await validateElements(exportedScanSchema, manifest.scans, 'scans');
  assertConsistentIds(manifest);
  return {
    ...manifest,
    profile: toExportedRecord<'profile'>(manifest.profile),
    documents: manifest.documents.map(toExportedRecord<'document'>),
    voyages: manifest.voyages.map(toExportedRecord<'voyage'>),
  };
}
