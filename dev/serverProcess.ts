import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

export type ServerProcess = { url: string; child: ChildProcess };

type ProcessOptions = {
  /** Arguments for Node, with paths relative to server/. */
  nodeArgs: string[];
  environment: NodeJS.ProcessEnv;
};

/** Starts the production entry point on a free loopback port. Rejects with its stderr if it exits. */
export function startServerProcess({
  nodeArgs,
  environment,
}: ProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArgs, {
    cwd: new URL('../server/', import.meta.url),
    env: {
      PORT: '0',
      MAIL_FROM: 'atiya@example.org',
      SOCIETY_NAME: 'Sample Astronomy Society',
      SOCIETY_CONTACT_EMAIL: 'society@example.org',
      ...environment,
    },
  });

  return new Promise((resolve, reject) => {
    child.stdout.on('data', function findListeningUrl(chunk: Buffer) {
      const url = /listening at (http[^"]+)/.exec(chunk.toString())?.[1];
      if (url === undefined) return;
      child.stdout.off('data', findListeningUrl).resume();
      resolve({ url, child });
    });
    void Promise.all([text(child.stderr), once(child, 'exit')]).then(([stderr]) =>
      reject(new Error(stderr)),
    );
  });
}
