/** Returns null for an empty field, and NaN, which every number schema rejects, for other text. */
export function parseNumberInput(text: string): number | null {
  const trimmedText = text.trim().replace('−', '-');
  if (trimmedText === '') return null;
  return /^-?\d*\.?\d+$/.test(trimmedText) ? Number(trimmedText) : NaN;
}
