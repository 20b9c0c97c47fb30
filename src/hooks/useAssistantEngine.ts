import type { AssistantEngine } from '../lib/callables/askAssistant';
import { useVaultStore } from './useVaultStore';

export function useAssistantEngine(): AssistantEngine {
  return useVaultStore('account', (state) => state.account?.assistantEngine ?? 'builtIn');
}
