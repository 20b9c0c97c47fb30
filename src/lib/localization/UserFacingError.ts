import type { TranslationKey } from './messages';

/** An error that has its own explanation for the user. */
export class UserFacingError extends Error {
  readonly messageKey: TranslationKey;

  constructor(message: string, messageKey: TranslationKey, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.messageKey = messageKey;
  }
}
