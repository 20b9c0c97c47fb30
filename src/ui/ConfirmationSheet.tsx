import type { ReactNode } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Details shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslator();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onCancel}>
      <AppText color="muted">{message}</AppText>
      {children}
    </Sheet>
  );
}
