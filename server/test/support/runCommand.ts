import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

/** Runs a server command in a child process, against `backend`'s database and media directory. */
export function runCommand(backend, args, { input = '', environment = {} } = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: backend.databaseUrl,
    MEDIA_DIRECTORY: backend.mediaDirectory,
    ...environment,
  };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', CLI_PATH, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
