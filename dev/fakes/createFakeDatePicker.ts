import { createElement } from 'react';

import type { DatePicker, DatePickerProps } from '../../src/services/interfaces/DatePicker';

export const DATE_PICKER_TEST_ID = 'date-picker';

// A host element for the test renderer, so that this module does not import react-native.
function Picker(props: DatePickerProps) {
  return createElement('DatePickerDialog', { ...props, testID: DATE_PICKER_TEST_ID });
}

export function createFakeDatePicker(): DatePicker {
  return { presentation: 'dialog', Picker };
}
