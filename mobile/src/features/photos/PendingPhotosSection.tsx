export function PendingPhotosSection(): null {
  return null;
}
