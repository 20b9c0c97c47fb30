import { isIsoDate } from '../../src/lib/dates/isoDate';
import type { DatePickerProps } from '../../src/services/interfaces/DatePicker';

const INPUT_STYLE = {
  padding: 12,
  border: '1px solid',
  borderRadius: 12,
  background: 'none',
  font: '18px Roboto, sans-serif',
};

export function PreviewDateInput({ value, colorScheme, textColor, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      onChange={({ target }) => {
        if (isIsoDate(target.value)) onChange(target.value);
      }}
      style={{ ...INPUT_STYLE, colorScheme, color: textColor }}
    />
  );
}
