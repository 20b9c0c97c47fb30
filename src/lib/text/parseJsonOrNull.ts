/** Returns `null` when `json` is absent or malformed. */
export function parseJsonOrNull<Value>(json: string | null): Value | null {
  try {
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    return null;
  }
}
