import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { SIGN_IN_CODE_LENGTH } from '../../src/lib/callables/signIn';
import { LOOPBACK_HOST, type BackendPorts } from './backendAddresses';
import type { InboxMessage } from './inbox';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/**
 * Accepts mail on `ports.smtp` and delivers none of it. `GET /?recipient=<address>` on
 * `ports.inbox` returns the messages, oldest first. Resolves to a function that stops both servers.
 */
export async function startSmtpSink(
  ports: Pick<BackendPorts, 'smtp' | 'inbox'>,
  writeLog: (line: string) => void,
): Promise<() => void> {
  const messages: InboxMessage[] = [];

  async function storeMessage(stream: Readable, recipients: string[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const code = CODE_PATTERN.exec(text)?.[0] ?? null;
    for (const recipient of recipients) {
      messages.push({ recipient, subject, text, code });
      writeLog(`Sign-in code for ${recipient}: ${code}`);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      storeMessage(stream, recipients).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => writeLog(`SMTP sink error: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const recipient = new URLSearchParams(request.url?.split('?')[1]).get('recipient');
    response.setHeader('Content-Type', 'application/json');
    response.setHeader('Connection', 'close');
    response.end(JSON.stringify(messages.filter((message) => message.recipient === recipient)));
  });

  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(ports.inbox, LOOPBACK_HOST), 'listening');
  return () => {
    smtpServer.close();
    inboxServer.close();
  };
}
