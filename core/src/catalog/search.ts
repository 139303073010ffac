import { SKY_OBJECTS } from './catalog';
import { isSolarSystemObject, normalizeName, type SkyObject } from './skyObject';

type SearchEntry = { object: SkyObject; nameKeys: string[]; groupKeys: string[] };

function createSearchEntry(object: SkyObject): SearchEntry {
  const names = [object.name, ...Object.values(object.meiteilonName ?? {})];
  const groups = isSolarSystemObject(object) ? [object.kind] : [object.constellation];
  if (object.kind === 'deep_sky') {
    names.push(...object.designations, ...object.alternateNames);
    groups.push(object.category);
  }
  return { object, nameKeys: names.map(normalizeName), groupKeys: groups.map(normalizeName) };
}

const SEARCH_ENTRIES = SKY_OBJECTS.map(createSearchEntry).sort(
  (first, second) => Number(second.object.isHighlight) - Number(first.object.isHighlight),
);

/**
 * Ignores letter case, spaces and punctuation. Exact names come first, then prefixes, substrings,
 * and matches on constellation or category; highlights lead each group. A blank query matches none.
 */
export function searchSkyObjects(query: string): SkyObject[] {
  const queryKey = normalizeName(query).replace(/^messier(?=\d)/, 'm');
  if (queryKey === '') return [];
  const matches = [
    ...SEARCH_ENTRIES.filter(({ nameKeys }) => nameKeys.includes(queryKey)),
    ...SEARCH_ENTRIES.filter(({ nameKeys }) => nameKeys.some((key) => key.startsWith(queryKey))),
    ...SEARCH_ENTRIES.filter(({ nameKeys }) => nameKeys.some((key) => key.includes(queryKey))),
    ...SEARCH_ENTRIES.filter(({ groupKeys }) => groupKeys.some((key) => key.includes(queryKey))),
  ];
  return [...new Set(matches)].map(({ object }) => object);
}
