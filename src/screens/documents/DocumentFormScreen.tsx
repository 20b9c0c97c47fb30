export function DocumentFormScreen() {
  return null;
}
