export function VaultScreen() {
  return null;
}
