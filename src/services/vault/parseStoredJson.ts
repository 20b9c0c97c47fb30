/** Returns `null` when `storedJson` is absent or malformed. */
export function parseStoredJson<Value>(storedJson: string | null): Value | null {
  try {
    return storedJson === null ? null : (JSON.parse(storedJson) as Value);
  } catch {
    return null;
  }
}
