export function DocumentDetailScreen() {
  return null;
}
