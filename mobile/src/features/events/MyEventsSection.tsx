export function MyEventsSection(): null {
  return null;
}
