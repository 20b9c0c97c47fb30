export function DataTransferScreen() {
  return null;
}
