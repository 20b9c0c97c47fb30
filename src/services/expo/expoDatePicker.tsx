import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toLocalIsoDate, toLocalMidnight } from '../../lib/dates/localDate';
import type { DatePicker, DatePickerProps } from '../interfaces/DatePicker';

// The library's Android component resets the open dialog whenever a callback prop changes.
export function DateDialog({ value, onChange, onDismiss }: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onChange(toLocalIsoDate(date)));
  const cancelDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalMidnight(value),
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
      value={toLocalMidnight(value)}
      locale={language === 'en' ? 'en-GB' : language}
      themeVariant={colorScheme}
      textColor={textColor}
      onValueChange={(_event, date) => onChange(toLocalIsoDate(date))}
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
