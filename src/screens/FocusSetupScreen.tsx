export function FocusSetupScreen() {
  return null;
}
