export function VoyageFormScreen() {
  return null;
}
