export function AiConsentScreen() {
  return null;
}
