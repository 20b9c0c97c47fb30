import type { Messages } from '../localization/messages';

type ImportFailureReason = keyof Messages['dataImport']['errors'];

/** The selected file is not an intact export. */
export class ImportFileError extends Error {
  readonly reason: ImportFailureReason;
  /** The path of the ZIP entry or manifest field at fault; empty when it is the whole file. */
  readonly path: string;

  constructor(reason: ImportFailureReason, path = '', options?: ErrorOptions) {
    super(`Import failed with reason ${reason} at path "${path}"`, options);
    this.name = 'ImportFileError';
    this.reason = reason;
    this.path = path;
  }
}
