import { createReadStream } from 'node:fs';

import { IMPORT_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES } from '@atiya/core/schemas/importFile';

/** Reads the file at `path`, or standard input for `-`, as UTF-8. */
export async function readImportFile(path: string): Promise<string> {
  const stream = path === '-' ? process.stdin : createReadStream(path);
  let text = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    text += chunk;
    if (text.length > MAX_IMPORT_BYTES) throw new Error(IMPORT_TOO_LARGE_MESSAGE);
  }
  return text;
}
