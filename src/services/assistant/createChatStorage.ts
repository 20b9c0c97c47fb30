import type { ChatMessage } from '../../lib/assistant/chatMessage';
import { decryptJson, encryptJson } from '../../lib/crypto/envelope';
import { getAccountPath } from '../../lib/records/vaultPaths';
import type { VaultSession } from '../../lib/records/VaultSession';
import type { AppServices } from '../AppServices';

/** Stores the chat as one encrypted value on this phone. It is never synced. */
export function createChatStorage(
  { keyValueStorage, random }: Pick<AppServices, 'keyValueStorage' | 'random'>,
  { uid, dataKey }: VaultSession,
) {
  const envelopeContext = { key: dataKey, path: `${getAccountPath(uid)}/chatHistory` };

  return {
    readMessages: async (): Promise<ChatMessage[]> => {
      const envelope = await keyValueStorage.getItem(envelopeContext.path);
      return envelope === null ? [] : (decryptJson(envelope, envelopeContext) as ChatMessage[]);
    },

    writeMessages: (messages: readonly ChatMessage[]): Promise<void> =>
      keyValueStorage.setItem(envelopeContext.path, encryptJson(messages, envelopeContext, random)),
  };
}
