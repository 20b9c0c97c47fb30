import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DateDialog } from '../../../src/services/expo/expoDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createDialog(onChange = jest.fn()) {
  return <DateDialog value="2027-01-08" onChange={onChange} onDismiss={jest.fn()} />;
}

beforeEach(() => jest.clearAllMocks());

it('does not reset the open dialog when its parent re-renders', () => {
  render(createDialog()).rerender(createDialog());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it("opens the dialog in UTC, independently of the device's time zone", () => {
  render(createDialog());

  expect(DateTimePickerAndroid.open.mock.lastCall).toMatchObject([
    { timeZoneName: 'UTC', value: new Date('2027-01-08T00:00:00Z') },
  ]);
});

it('reports the selection as a calendar date', () => {
  const onChange = jest.fn();
  render(createDialog(onChange));
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

  onValueChange({}, new Date('2028-02-29T00:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});

it('dismisses the dialog on unmount', () => {
  render(createDialog()).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
