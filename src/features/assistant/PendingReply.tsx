import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { CallableErrorReason } from '../../lib/callables/CallableError';
import type { TranslationKey } from '../../lib/localization/messages';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MessageBubble } from './MessageBubble';

interface PendingReplyProps {
  onRetry: () => void;
}

const FAILURE_MESSAGE_KEYS: Partial<Record<CallableErrorReason, TranslationKey>> = {
  unreachable: 'errors.unreachable',
  timeout: 'errors.timeout',
  rateLimited: 'assistant.errors.rateLimited',
  notSignedIn: 'assistant.errors.notSignedIn',
  noEntitlement: 'locked.assistant',
};

/** Follows a question that has no complete reply: the streamed text, or the reason and a retry. */
export function PendingReply({ onRetry }: PendingReplyProps) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const partialReply = useVaultStore('chat', (state) => state.partialReply);
  const failureReason = useVaultStore('chat', (state) => state.failureReason);

  if (partialReply !== null) {
    return <MessageBubble text={partialReply.trim() || t('assistant.waiting')} />;
  }

  const retryAction = isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined;
  if (failureReason === null) {
    return <Banner tone="neutral" message={t('assistant.unanswered')} action={retryAction} />;
  }
  return (
    <Banner
      tone="danger"
      message={t(FAILURE_MESSAGE_KEYS[failureReason] ?? 'assistant.errors.unavailable')}
      action={retryAction}
    >
      {failureReason === 'notSignedIn' && (
        <Button
          label={t('screenTitles.renewSignIn')}
          onPress={() => navigation.navigate('RenewSignIn')}
        />
      )}
      {failureReason === 'noEntitlement' && (
        <Button label={t('locked.subscribe')} onPress={() => navigation.navigate('Subscription')} />
      )}
    </Banner>
  );
}
