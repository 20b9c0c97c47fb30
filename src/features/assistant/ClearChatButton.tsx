import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconButton } from '../../ui/IconButton';

export function ClearChatButton() {
  const { t } = useTranslator();
  const clearChat = useVaultStore('chat', (state) => state.clearChat);
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmClearing, isClearing] = useAsyncAction(async () => {
    await clearChat();
    setIsConfirming(false);
  });

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('assistant.clear')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('assistant.clearTitle')}
          message={t('assistant.clearMessage')}
          confirmLabel={t('common.clear')}
          isBusy={isClearing}
          onConfirm={confirmClearing}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
