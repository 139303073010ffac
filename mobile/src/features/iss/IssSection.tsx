export function IssSection(): null {
  return null;
}
