export function ConflictReviewScreen() {
  return null;
}
