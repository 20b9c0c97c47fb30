export function RecoveryCodeScreen() {
  return null;
}
