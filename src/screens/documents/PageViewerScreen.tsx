export function PageViewerScreen() {
  return null;
}
