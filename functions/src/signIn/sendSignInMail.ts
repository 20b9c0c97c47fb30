import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../src/lib/callables/signIn';
import { createTranslator } from '../../../src/lib/localization/createTranslator';
import type { Language } from '../../../src/lib/localization/languages';

const IMPLICIT_TLS_PORT = 465;
// Below the app's 20-second sign-in timeout, so that it receives `mailFailed`.
const SMTP_TIMEOUT_MS = 12_000;

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT');
const smtpUser = defineString('SMTP_USER', { description: 'Empty for an unauthenticated relay' });
const mailSender = defineString('MAIL_SENDER');
export const smtpPassword = defineSecret('SMTP_PASSWORD');

function createSmtpTransport() {
  const hasCredentials = smtpUser.value() !== '';
  return createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpPort.value() === IMPLICIT_TLS_PORT,
    requireTLS: hasCredentials,
    auth: hasCredentials ? { user: smtpUser.value(), pass: smtpPassword.value() } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

/** The message is plain text, because ships' mail gateways restrict size and markup. */
export async function sendSignInMail(email: string, code: string, language: Language) {
  const { t } = createTranslator(language);
  await createSmtpTransport().sendMail({
    from: mailSender.value(),
    to: { name: '', address: email },
    subject: t('signInMail.subject', { code }),
    text: [
      t('signInMail.instruction'),
      code,
      t('signInMail.validity', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES }),
      t('signInMail.notRequested'),
    ].join('\n\n'),
    headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
  });
}
