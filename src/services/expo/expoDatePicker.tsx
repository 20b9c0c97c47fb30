import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toUtcIsoDate } from '../../lib/dates/isoDate';
import { getFormattingLocale } from '../../lib/localization/languages';
import type { DatePicker, DatePickerProps } from '../interfaces/DatePicker';

// After a change of time zone, Hermes and the native picker would disagree on the local date.
const PICKER_TIME_ZONE = 'UTC';

// The library's Android component resets the open dialog whenever a callback prop changes.
export function DateDialog({ value, onChange, onDismiss }: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onChange(toUtcIsoDate(date)));
  const cancelDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}

function DateSpinner({ value, language, colorScheme, textColor, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      value={new Date(value)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={getFormattingLocale(language)}
      themeVariant={colorScheme}
      textColor={textColor}
      onValueChange={(_event, date) => onChange(toUtcIsoDate(date))}
      style={styles.spinner}
    />
  );
}

export const expoDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DateDialog }
    : { presentation: 'inline', Picker: DateSpinner };

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
