export function CheckInButton() {
  return null;
}
