import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { FieldMessages } from '../../ui/FieldFrame';
import { PickerField } from '../../ui/PickerField';
import { AlertWindowSheet } from './AlertWindowSheet';

interface AlertWindowFieldProps extends FieldMessages {
  value: number;
  onChange: (alertWindowDays: number) => void;
}

export function AlertWindowField({ value, onChange, ...messages }: AlertWindowFieldProps) {
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  function selectWindow(alertWindowDays: number) {
    setIsOpen(false);
    onChange(alertWindowDays);
  }

  return (
    <>
      <PickerField
        {...messages}
        valueText={t('alerts.daysBefore', { count: value })}
        icon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AlertWindowSheet
          title={messages.label}
          value={value}
          onSelect={selectWindow}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
