import type { IsoInstant } from '../dates/isoDate';
import type { Language } from '../localization/languages';
import type { Account } from '../subscription/entitlement';
import type { AssistantEngine } from './askAssistant';
import type { ExtractDocumentRequest, ExtractionResult } from './extractDocument';

type EmptyObject = Record<string, never>;

export interface GetAccountResponse extends Account {
  serverTime: IsoInstant;
  /** Absent when the built-in engine answers. */
  assistantEngine?: AssistantEngine;
}

/** The callables that return one response. `askAssistant` streams and has its own client. */
export interface Callables {
  requestSignInCode: { request: { email: string; language: Language }; response: EmptyObject };
  verifySignInCode: { request: { email: string; code: string }; response: { customToken: string } };
  getAccount: { request: EmptyObject; response: GetAccountResponse };
  deleteAccount: { request: EmptyObject; response: EmptyObject };
  extractDocument: { request: ExtractDocumentRequest; response: ExtractionResult };
}
