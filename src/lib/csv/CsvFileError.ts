import type { MessageValues } from '../localization/createTranslator';

type CsvFileErrorReason =
  'tooLarge' | 'notUtf8' | 'unbalancedQuote' | 'tooManyRows' | 'missingColumns' | 'noRows';

/** A defect that prevents reading the whole file. `values` fills the message for `reason`. */
export class CsvFileError extends Error {
  readonly reason: CsvFileErrorReason;
  readonly values: MessageValues;

  constructor(reason: CsvFileErrorReason, values: MessageValues = {}, options?: ErrorOptions) {
    super(`Cannot read the CSV file: ${reason} ${JSON.stringify(values)}`, options);
    this.name = 'CsvFileError';
    this.reason = reason;
    this.values = values;
  }
}
