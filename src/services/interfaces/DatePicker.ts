import type { ComponentType } from 'react';

import type { IsoDate } from '../../lib/dates/isoDate';
import type { Language } from '../../lib/localization/languages';

export interface DatePickerProps {
  value: IsoDate;
  language: Language;
  colorScheme: 'light' | 'dark';
  textColor: string;
  onChange: (date: IsoDate) => void;
  /** Called when the user cancels a `dialog` picker. */
  onDismiss: () => void;
}

export interface DatePicker {
  /**
   * `dialog` (Android): mounting `Picker` opens a system dialog, and `onChange` is its confirmation.
   * `inline` (iOS): `Picker` is a view that reports each change; the caller supplies the container.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
