import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_ALERT_WINDOW_DAYS, MIN_ALERT_WINDOW_DAYS } from '../../lib/documents/documentFields';
import { normalizeDigits } from '../../lib/text/normalizeText';
import { alertWindowDaysSchema } from '../../lib/validation/recordFieldSchemas';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

interface AlertWindowPickerProps {
  value: number;
  onSelect: (alertWindowDays: number) => void;
}

interface AlertWindowSheetProps extends AlertWindowPickerProps {
  title: string;
  onClose: () => void;
}

const PRESET_DAY_COUNTS = [30, 42, 60, 90, 180, 365];

function AlertWindowPicker({ value, onSelect }: AlertWindowPickerProps) {
  const { t } = useTranslator();
  const [typedText, setTypedText] = useState(String(value));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedDayCount = Number(normalizeDigits(typedText));
  const isValid = alertWindowDaysSchema.isValidSync(typedDayCount);
  const rangeText = t('alerts.range', { min: MIN_ALERT_WINDOW_DAYS, max: MAX_ALERT_WINDOW_DAYS });

  function submitTypedDayCount() {
    setIsSubmitted(true);
    if (isValid) onSelect(typedDayCount);
  }

  return (
    <>
      <ChipGroup>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={t('common.days', { count: dayCount })}
            isSelected={dayCount === typedDayCount}
            onPress={() => onSelect(dayCount)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('alerts.daysBeforeExpiry')}
        hint={rangeText}
        error={isSubmitted && !isValid ? rangeText : undefined}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={submitTypedDayCount}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Button label={t('common.done')} onPress={submitTypedDayCount} />
    </>
  );
}

export function AlertWindowSheet({ title, onClose, ...pickerProps }: AlertWindowSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AlertWindowPicker {...pickerProps} />
    </Sheet>
  );
}
