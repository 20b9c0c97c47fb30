export function VoyageImportScreen() {
  return null;
}
