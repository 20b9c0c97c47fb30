import type { AskAssistantRequest } from '../../../../src/lib/callables/askAssistant';
import { buildVaultLexicon } from '../lexicon/lexicon';
import { recognizeTerms } from '../lexicon/recognizeTerms';
import { parseQuestion } from '../parsing/parseQuestion';
import type { ParsedQuestion } from '../parsing/question';
import { resolveFollowUp } from './resolveFollowUp';

/** Parses the request's question in the context of the earlier questions. */
export function interpretQuestion(request: AskAssistantRequest): ParsedQuestion {
  const { question, chatHistory, language, currentDate, vaultSummary } = request;
  const vaultLexicon = buildVaultLexicon(vaultSummary);
  const earlierQuestions = chatHistory
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text);
  return [...earlierQuestions, question]
    .map((text) => recognizeTerms(text, language, vaultLexicon))
    .map((terms) => parseQuestion(terms, language, currentDate))
    .reduce((previous, current) => resolveFollowUp(current, previous));
}
