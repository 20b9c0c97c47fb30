import type { AskAssistantRequest } from '../../../src/lib/callables/askAssistant';
import { createTranslator } from '../../../src/lib/localization/createTranslator';
import { answerContract } from './answers/answerContract';
import { answerDocument } from './answers/answerDocument';
import {
  answerDocumentList,
  answerExpiredDocuments,
  answerExpiryBeforeSignOff,
  answerExpiryInPeriod,
  answerLastExpiry,
  answerNextExpiry,
  answerRenewalOrder,
} from './answers/answerDocumentLists';
import { answerHelp, answerThanks } from './answers/answerHelp';
import { answerOverlaps } from './answers/answerOverlaps';
import { answerPromotion } from './answers/answerPromotion';
import { answerReadiness } from './answers/answerReadiness';
import { answerRevalidation } from './answers/answerRevalidation';
import { answerSeaTime } from './answers/answerSeaTime';
import { answerVoyages } from './answers/answerVoyages';
import { declineQuestion, declineUnknownDocument } from './answers/declineQuestion';
import { formatReply, type AnswerContext, type Reply } from './answers/reply';
import { classifyIntent, type Intent } from './intents/classifyIntent';
import { interpretQuestion } from './intents/interpretQuestion';

interface Answer {
  intent: Intent;
  text: string;
}

const REPLY_BUILDERS: Record<Intent, (context: AnswerContext) => Reply> = {
  readiness: answerReadiness,
  document: answerDocument,
  documentList: answerDocumentList,
  expired: answerExpiredDocuments,
  nextExpiry: answerNextExpiry,
  lastExpiry: answerLastExpiry,
  expiryInPeriod: answerExpiryInPeriod,
  expiryBeforeSignOff: answerExpiryBeforeSignOff,
  renewalOrder: answerRenewalOrder,
  seaTime: answerSeaTime,
  contract: answerContract,
  promotion: answerPromotion,
  revalidation: answerRevalidation,
  voyages: answerVoyages,
  overlaps: answerOverlaps,
  help: answerHelp,
  thanks: answerThanks,
  unknownDocument: declineUnknownDocument,
  unsupported: declineQuestion,
};

function describeAmbiguousDates({ question, t, formatDate }: AnswerContext): Reply {
  return question.periods.map(
    ({ ambiguousText, startDate }) =>
      ambiguousText !== undefined &&
      t('answers.dateReading', { text: ambiguousText, date: formatDate(startDate) }),
  );
}

/** The built-in engine. Every fact in the answer is computed from `request.vaultSummary`. */
export function answerQuestion(request: AskAssistantRequest): Answer {
  const translator = createTranslator(request.language);
  const question = interpretQuestion(request);
  const intent = classifyIntent(question);
  const { vaultSummary: vault, currentDate } = request;
  const context = { ...translator, question, vault, currentDate };
  const reply = [...describeAmbiguousDates(context), ...REPLY_BUILDERS[intent](context)];
  return { intent, text: formatReply(reply, translator.t) };
}
