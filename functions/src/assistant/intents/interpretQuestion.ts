import { SUGGESTED_QUESTION_KEYS } from '../../../../src/lib/assistant/suggestedQuestions';
import type { AskAssistantRequest } from '../../../../src/lib/callables/askAssistant';
import {
  createTranslator,
  type Translate,
} from '../../../../src/lib/localization/createTranslator';
import { buildVaultLexicon } from '../lexicon/lexicon';
import { recognizeTerms } from '../lexicon/recognizeTerms';
import { parseQuestion, type ParsedQuestion } from '../parsing/parseQuestion';
import { resolveFollowUp } from './resolveFollowUp';

/** A suggested question is parsed in English, so that rewording its translation cannot break it. */
function replaceSuggestion(text: string, t: Translate): string {
  const key = SUGGESTED_QUESTION_KEYS.find((candidate) => t(candidate) === text);
  return key ? createTranslator('en').t(key) : text;
}

/** Parses the request's question in the context of the earlier questions. */
export function interpretQuestion(request: AskAssistantRequest, t: Translate): ParsedQuestion {
  const { question, chatHistory, language, currentDate, vaultSummary } = request;
  const vaultLexicon = buildVaultLexicon(vaultSummary);
  const earlierQuestions = chatHistory
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text);
  return [...earlierQuestions, question]
    .map((text) => recognizeTerms(replaceSuggestion(text, t), language, vaultLexicon))
    .map((terms) => parseQuestion(terms, language, currentDate))
    .reduce((previous, current) => resolveFollowUp(current, previous));
}
