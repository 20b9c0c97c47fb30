export interface ModelSettings {
  /** The address to which `/chat/completions` is appended. */
  baseUrl: string;
  model: string;
  apiKey: string | null;
}

/** Returns `null` unless the operator has set both `AI_BASE_URL` and `AI_MODEL`. */
export function readModelSettings(): ModelSettings | null {
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY }: Partial<Record<string, string>> = process.env;
  if (!AI_BASE_URL || !AI_MODEL) return null;
  return { baseUrl: AI_BASE_URL.replace(/\/$/, ''), model: AI_MODEL, apiKey: AI_API_KEY || null };
}
