export function CurrentChallengeSection(): null {
  return null;
}
