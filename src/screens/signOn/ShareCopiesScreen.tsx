export function ShareCopiesScreen() {
  return null;
}
