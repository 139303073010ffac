import { describeArticle, searchArticles } from '@/features/content/articleText';
import { parseSource } from '@/features/content/links';

it.each([
  [
    'Nature: a review: https://www.example.org/a?b=c',
    'Nature: a review',
    { url: 'https://www.example.org/a?b=c', host: 'example.org' },
  ],
  ['http://example.org', 'http://example.org', { url: 'http://example.org', host: 'example.org' }],
  ['A printed book, page 12', 'A printed book, page 12', undefined],
  ['An app: httpx://open', 'An app: httpx://open', undefined],
])('parses the source "%s"', (source, description, link) => {
  expect(parseSource(source)).toEqual({ description, link });
});

it.each([
  [5, '1 min read'],
  [1000, '5 min read'],
])('estimates the reading time of %i words', (wordCount, expectedText) => {
  expect(describeArticle({ body: 'word '.repeat(wordCount), public: true })).toBe(expectedText);
});

it('lists title matches first, ignoring case, word order and apostrophe style', () => {
  const bodyMatch = { title: 'Winter', summary: '', body: "Find the belt at Orion's waist." };
  const titleMatch = { title: "Orion's Belt", summary: '', body: 'Three stars.' };
  const partialMatch = { title: 'The asteroid belt', summary: '', body: 'Rocks.' };

  const results = searchArticles([bodyMatch, partialMatch, titleMatch], ' BELT orion’s ');

  expect(results).toEqual([titleMatch, bodyMatch]);
});
