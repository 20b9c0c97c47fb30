export interface ModelSettings {
  /** The address to which `/chat/completions` is appended. */
  baseUrl: string;
  model: string;
  apiKey: string | null;
}

/** Returns `null` unless the operator has set both `AI_BASE_URL` and `AI_MODEL`. */
export function readModelSettings(): ModelSettings | null {
  const environment: Partial<Record<string, string>> = process.env;
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = environment;
  if (!baseUrl || !model) return null;
  return { baseUrl: baseUrl.replace(/\/$/, ''), model, apiKey: apiKey || null };
}
