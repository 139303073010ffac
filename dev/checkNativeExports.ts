import { readFile, stat } from 'node:fs/promises';

import { exitWithError } from '../server/src/exitWithError';
import { MOBILE_DIRECTORY, runExpo } from './expoCli';

type PlatformFiles = { bundle: string; assets: { path: string }[] };

const OUTPUT_DIRECTORY = new URL('dist/', MOBILE_DIRECTORY);
const MAX_EXPORT_BYTES = 9_000_000;
const NON_PRODUCT_DIRECTORY = /(^|\/)(dev|e2e|bench|test)\//;

async function readJsonFile<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(new URL(path, OUTPUT_DIRECTORY), 'utf8'));
}

async function checkExport(platform: string, { bundle, assets }: PlatformFiles): Promise<void> {
  const { sources } = await readJsonFile<{ sources: string[] }>(`${bundle}.map`);
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!projectSources.some((source) => source.endsWith('App.tsx'))) {
    throw new Error(`The ${platform} source map does not list App.tsx, so it proves nothing`);
  }
  const nonProductSources = projectSources.filter((source) => NON_PRODUCT_DIRECTORY.test(source));
  if (nonProductSources.length > 0) {
    throw new Error(`The ${platform} export contains ${nonProductSources.join(', ')}`);
  }

  let byteCount = 0;
  for (const path of new Set([bundle, ...assets.map((asset) => asset.path)])) {
    byteCount += (await stat(new URL(path, OUTPUT_DIRECTORY))).size;
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode and assets, nothing from dev/`,
  );
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(
      `The ${platform} export has ${byteCount} bytes; the limit is ${MAX_EXPORT_BYTES}`,
    );
  }
}

async function checkNativeExports(): Promise<void> {
  await runExpo({
    directory: MOBILE_DIRECTORY,
    args: ['export', '--source-maps'],
    environment: { EXPO_PUBLIC_API_URL: 'https://api.example.org' },
  });
  const { fileMetadata } = await readJsonFile<{
    fileMetadata: Record<'ios' | 'android', PlatformFiles>;
  }>('metadata.json');
  await checkExport('android', fileMetadata.android);
  await checkExport('ios', fileMetadata.ios);
}

await checkNativeExports().catch(exitWithError);
