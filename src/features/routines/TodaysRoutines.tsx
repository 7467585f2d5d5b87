export function TodaysRoutines() {
  return null;
}
