export function ReadSection(): null {
  return null;
}
