export function CvBuilderScreen() {
  return null;
}
