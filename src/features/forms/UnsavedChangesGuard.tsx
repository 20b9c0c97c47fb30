import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

interface UnsavedChangesGuardProps {
  /** Must be `false` while the form is saving, so that navigation after the save proceeds. */
  hasUnsavedChanges: boolean;
  onDiscard?: () => void;
}

/** Asks for confirmation before any navigation action removes the screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges, onDiscard }: UnsavedChangesGuardProps) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
