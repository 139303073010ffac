export function NextPassTile(): null {
  return null;
}
