export function SeaServiceScreen() {
  return null;
}
