import type { ExtractionFailureReason } from '../../../../src/lib/callables/extractDocument';

/** An upload that cannot be processed. The message never contains the upload's content. */
export class UploadError extends Error {
  readonly reason: ExtractionFailureReason;

  constructor(reason: ExtractionFailureReason, message: string) {
    super(message);
    this.name = 'UploadError';
    this.reason = reason;
  }
}
