import { getBackendPorts, LOOPBACK_HOST } from './backendAddresses';

export interface InboxMessage {
  recipient: string;
  subject: string;
  text: string;
  code: string | null;
}

/** Returns the messages that the SMTP sink received for `email`, oldest first. */
export async function listMessages(email: string): Promise<InboxMessage[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getBackendPorts().inbox}/?recipient=${encodeURIComponent(email)}`,
  );
  return (await response.json()) as InboxMessage[];
}

/** Returns the latest code. The sink has it by the time that `requestSignInCode` responds. */
export async function readSignInCode(email: string): Promise<string> {
  const code = (await listMessages(email)).at(-1)?.code;
  if (!code) throw new Error(`The SMTP sink has no sign-in code for ${email}`);
  return code;
}
