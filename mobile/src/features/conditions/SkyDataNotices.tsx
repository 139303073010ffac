export function SkyDataNotices(): null {
  return null;
}
