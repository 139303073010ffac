import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { CONTENT_KINDS, contentInputSchema, type ContentKind } from '@atiya/core/schemas/content';
import { featuredImageInputSchema } from '@atiya/core/schemas/featuredImage';
import { parse } from 'yaml';
import * as z from 'zod';

import { CONTENT_DIRECTORY } from '../../paths';

const FRONT_MATTER_PATTERN = /^---\r?\n(.*?)\r?\n---\r?\n(.*)$/s;

const captionsSchema = z.record(z.string(), z.object({ title: z.string(), credit: z.string() }));

const articleSchema = contentInputSchema
  .pick({ kind: true, title: true, summary: true, body: true, sources: true, position: true })
  .extend({ slug: z.string(), image: z.string() });

const featuredImagesSchema = featuredImageInputSchema
  .pick({ sourceId: true, title: true })
  .extend({ image: z.string() })
  .array();

type StarterArticle = z.infer<typeof articleSchema>;

/** Each `image` is a file name, which is a key of `captions`. */
type StarterFiles = {
  captions: z.infer<typeof captionsSchema>;
  articles: StarterArticle[];
  featuredImages: z.infer<typeof featuredImagesSchema>;
};

function readContentFile(relativePath: string): Promise<string> {
  return readFile(new URL(relativePath, CONTENT_DIRECTORY), 'utf8');
}

async function readArticle(kind: ContentKind, fileName: string): Promise<StarterArticle> {
  const relativePath = `articles/${kind}/${fileName}`;
  const [, frontMatter = '', body] =
    FRONT_MATTER_PATTERN.exec(await readContentFile(relativePath)) ?? [];
  const slug = basename(fileName, '.md');
  const result = articleSchema.safeParse({ ...parse(frontMatter), kind, slug, body });
  if (result.success) return result.data;
  throw new Error(`Invalid article ${relativePath}: ${z.prettifyError(result.error)}`);
}

async function readArticles(kind: ContentKind): Promise<StarterArticle[]> {
  const fileNames = await readdir(new URL(`articles/${kind}/`, CONTENT_DIRECTORY));
  return Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.md'))
      .map((fileName) => readArticle(kind, fileName)),
  );
}

export async function readStarterFiles(): Promise<StarterFiles> {
  return {
    captions: captionsSchema.parse(parse(await readContentFile('images.yaml'))),
    articles: (await Promise.all(CONTENT_KINDS.map(readArticles))).flat(),
    featuredImages: featuredImagesSchema.parse(
      parse(await readContentFile('featured-images.yaml')),
    ),
  };
}

export function getStarterImagePath(fileName: string): string {
  return fileURLToPath(new URL(`images/${fileName}`, CONTENT_DIRECTORY));
}
