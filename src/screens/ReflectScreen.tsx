export function ReflectScreen() {
  return null;
}
