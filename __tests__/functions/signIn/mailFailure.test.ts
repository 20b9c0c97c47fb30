import * as logger from 'firebase-functions/logger';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../../../dev/backend/backendAddresses';
import { requestSignInCode } from '../../../functions/src/signIn/requestSignInCode';
import { consumeSignInCode, storeSignInCode } from '../../../functions/src/signIn/signInCodes';
import { SENDS_PER_EMAIL } from '../../../functions/src/signIn/signInLimits';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { readCount } from '../../support/backend/rateLimitCounters';
import { createUniqueEmail } from '../../support/backend/testAccount';
import { registerCleanup } from '../../support/cleanupTasks';

jest.mock('firebase-functions/logger');

/** Starts an SMTP server without TLS that rejects every recipient, and configures the function. */
async function startRejectingSmtpServer({ smtpUser = '' } = {}) {
  const receivedPasswords = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) => {
      receivedPasswords.push(password);
      callback(null, { user: username });
    },
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  registerCleanup(() => new Promise((resolve) => server.close(resolve)));
  Object.assign(process.env, {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(server.server.address().port),
    SMTP_USER: smtpUser,
    SMTP_PASSWORD: 'password',
    MAIL_SENDER: 'sign-in@example.test',
  });
  return { receivedPasswords };
}

async function expectMailFailure(email) {
  const request = { data: { email, language: 'en' }, rawRequest: { header: () => undefined } };
  await expectRefusal(requestSignInCode.run(request), 'unavailable', 'mailFailed');
}

describe('requestSignInCode when delivery fails', () => {
  it('keeps the previous code valid', async () => {
    const email = createUniqueEmail();
    await startRejectingSmtpServer();
    await storeSignInCode(email, '123456');

    await expectMailFailure(email);

    expect(await consumeSignInCode(email, '123456')).toBe('accepted');
  });

  it('does not count the request against the address', async () => {
    const email = createUniqueEmail();
    await startRejectingSmtpServer();

    await expectMailFailure(email);

    expect(await readCount(SENDS_PER_EMAIL, email)).toBe(0);
  });

  it('logs the SMTP status without the address', async () => {
    await startRejectingSmtpServer();

    await expectMailFailure(createUniqueEmail());

    expect(logger.error).toHaveBeenLastCalledWith('SMTP delivery failed', {
      errorCode: 'EENVELOPE',
      responseCode: 550,
    });
  });

  it('sends no password to a server that does not offer TLS', async () => {
    const { receivedPasswords } = await startRejectingSmtpServer({ smtpUser: 'keelbook' });

    await expectMailFailure(createUniqueEmail());

    expect(receivedPasswords).toEqual([]);
  });
});
