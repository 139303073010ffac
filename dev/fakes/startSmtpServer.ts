import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export type LocalSmtpServer = { smtpUrl: string; rawMessages: string[]; close(): Promise<void> };

/** Starts an SMTP server on loopback that accepts and keeps every message. */
export async function startSmtpServer(): Promise<LocalSmtpServer> {
  const rawMessages: string[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      text(stream).then((rawMessage) => {
        rawMessages.push(rawMessage);
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-message resets its connection, which the server reports here.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    rawMessages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
