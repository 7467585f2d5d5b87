export function ReflectInvitation() {
  return null;
}
