import { useState } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { IsoDate } from '../../lib/dates/isoDate';
import { PickerField } from '../../ui/PickerField';
import { DatePickerSheet } from './DatePickerSheet';
import type { ValueFieldProps } from './SelectField';

interface DateFieldProps extends ValueFieldProps<IsoDate> {
  /** The date at which the picker opens when `value` is `null`. Defaults to the current date. */
  initialDate?: IsoDate;
}

export function DateField({ value, onChange, onClear, initialDate, ...messages }: DateFieldProps) {
  const { formatDate } = useTranslator();
  const currentDate = useCurrentDate();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: IsoDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...messages}
        valueText={value && formatDate(value)}
        icon="event"
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      {isOpen && (
        <DatePickerSheet
          title={messages.label}
          initialDate={value ?? initialDate ?? currentDate}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
