// The spreadsheets of an export. Like the voyage CSV, they have English labels and ISO dates.
import type { ChatMessage } from '../assistant/chatMessage';
import { formatCsv } from '../csv/formatCsv';
import { createTranslator, type Translator } from '../localization/createTranslator';
import { describeRecordFields } from '../records/describeRecordFields';
import { DEFAULT_CONTENT } from '../records/recordTypes';
import { formatVoyageCsv } from '../voyageCsv/formatVoyageCsv';
import type { ExportManifest } from './exportManifest';

const MISSING_SCAN_TEXT = 'MISSING: not available on the exporting phone';

function formatDocumentCsv({ documents, scans }: ExportManifest, translator: Translator): string {
  const scanPaths = new Map(scans.map(({ imageId, path }) => [imageId, path]));
  const fields = describeRecordFields('document', DEFAULT_CONTENT.document, translator);
  return formatCsv([
    [...fields.map(({ label }) => label), 'Files'],
    ...documents.map((document) => [
      ...describeRecordFields('document', document, translator).map(({ value }) => value),
      document.imageIds.map((imageId) => scanPaths.get(imageId) ?? MISSING_SCAN_TEXT).join(' | '),
    ]),
  ]);
}

/** Returns the text of each CSV file by its path in the archive. */
export function formatExportTables(
  manifest: ExportManifest,
  chatMessages: readonly ChatMessage[],
): Record<string, string> {
  const translator: Translator = {
    ...createTranslator('en'),
    formatDate: (date) => date,
    formatDateTime: (instant) => instant.toISOString(),
  };
  const profileFields = describeRecordFields('profile', manifest.profile, translator);
  return {
    'documents.csv': formatDocumentCsv(manifest, translator),
    'sea-service.csv': formatVoyageCsv(manifest.voyages),
    'profile.csv': formatCsv(profileFields.map(({ label, value }) => [label, value])),
    'assistant-chat.csv': formatCsv([
      ['Time', 'From', 'Message'],
      ...chatMessages.map(({ createdAt, role, text }) => [createdAt, role, text]),
    ]),
  };
}
