export function RenewSignInScreen() {
  return null;
}
