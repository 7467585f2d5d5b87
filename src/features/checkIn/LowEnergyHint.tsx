export function LowEnergyHint() {
  return null;
}
