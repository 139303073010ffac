const SOCIETY_EMAIL = 'society@example.org';

/** Returns each distinct address in `text`, except the society's public one. */
export function findEmailAddresses(text) {
  const addresses = new Set(text.match(/[\w.+-]+@example\.org/g));
  return [...addresses].filter((address) => address !== SOCIETY_EMAIL);
}
