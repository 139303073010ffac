// Both src/ and the bundle in dist/ are one level below the workspace root.
export const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);
export const CONTENT_DIRECTORY = new URL('../content/', import.meta.url);
