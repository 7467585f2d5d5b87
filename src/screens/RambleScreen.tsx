export function RambleScreen() {
  return null;
}
