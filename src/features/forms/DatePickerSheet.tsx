import { useContext, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { IsoDate } from '../../lib/dates/isoDate';
import { usePalette } from '../../theme/PaletteContext';
import { Button } from '../../ui/Button';
import { HiddenByLockContext } from '../../ui/HiddenByLockContext';
import { Sheet } from '../../ui/Sheet';

interface DatePickerSheetProps {
  title: string;
  initialDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({ title, initialDate, onSelect, onClose }: DatePickerSheetProps) {
  const { t, language } = useTranslator();
  const { colorScheme, text } = usePalette();
  const { presentation, Picker } = useServices().datePicker;
  const isHiddenByLock = useContext(HiddenByLockContext);
  const [date, setDate] = useState(initialDate);
  const pickerProps = { value: date, language, colorScheme, textColor: text, onDismiss: onClose };

  if (presentation === 'dialog') {
    // A system dialog would stay above the lock screen.
    return isHiddenByLock ? null : <Picker {...pickerProps} onChange={onSelect} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Picker {...pickerProps} onChange={setDate} />
      <Button label={t('common.done')} onPress={() => onSelect(date)} />
    </Sheet>
  );
}
