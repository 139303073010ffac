import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const MOBILE_DIRECTORY = new URL('../mobile/', import.meta.url);
export const PREVIEW_DIRECTORY = new URL('preview/', import.meta.url);

type ExpoCommand = { directory: URL; args: string[]; environment?: NodeJS.ProcessEnv };

export function spawnExpo({ directory, args, environment }: ExpoCommand): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function runExpo(command: ExpoCommand): Promise<void> {
  const [exitCode] = await once(spawnExpo(command), 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${command.args.join(' ')} exited with code ${exitCode}`);
}
