import { BENCHMARK_VAULT, CURRENT_DATE } from '../../../bench/assistant/benchmarkVault';

/** `currentDate` is 2027-01-08. `vault` overrides fields of the benchmark vault. */
export function buildAssistantRequest(
  question,
  { vault, earlierQuestions = [], ...overrides } = {},
) {
  return {
    hasConsent: true,
    question,
    language: 'en',
    currentDate: CURRENT_DATE,
    chatHistory: earlierQuestions.map((text) => ({ role: 'user', text })),
    vaultSummary: { ...BENCHMARK_VAULT, ...vault },
    ...overrides,
  };
}

export function buildCompletionChunk(content, finishReason = null) {
  return { choices: [{ index: 0, delta: { content }, finish_reason: finishReason }] };
}
