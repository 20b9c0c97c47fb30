import { act, fireEventAsync } from '@testing-library/react-native';

import { DATE_PICKER_TEST_ID } from '../../dev/fakes/createFakeDatePicker';

// `app` is the result of `renderApp`. Each action waits until its control is visible and enabled.

export async function pressControl(app, role, name) {
  await fireEventAsync.press(await app.findByRole(role, { name, disabled: false }));
}

export async function pressButton(app, name) {
  await pressControl(app, 'button', name);
}

export async function openTab(app, name) {
  await pressControl(app, 'tab', name);
}

export async function typeText(app, label, text) {
  await fireEventAsync.changeText(await app.findByLabelText(label), text);
}

export async function pickDate(app, label, isoDate) {
  await pressButton(app, label);
  await fireEventAsync(await app.findByTestId(DATE_PICKER_TEST_ID), 'change', isoDate);
}

export async function selectOption(app, label, optionName) {
  await pressButton(app, label);
  // A long list is virtualized, so the option may be rendered only after a search.
  const searchField = app.queryByRole('searchbox');
  if (searchField) await fireEventAsync.changeText(searchField, optionName);
  await pressControl(app, 'radio', optionName);
}

export async function returnToForeground({ device }) {
  await act(async () => device.services.appLifecycle.setState('background'));
  await act(async () => device.services.appLifecycle.setState('active'));
}
