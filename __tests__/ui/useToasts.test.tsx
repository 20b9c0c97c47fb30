import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TranslatorContext } from '../../src/i18n/TranslatorContext';
import { createTranslator } from '../../src/lib/localization/createTranslator';
import { Button } from '../../src/ui/Button';
import { OverlayHost } from '../../src/ui/OverlayHost';
import { useToasts } from '../../src/ui/useToasts';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const BURMESE_TAB_BAR_HEIGHT = 84;

afterEach(() => jest.restoreAllMocks());

function SaveButton() {
  const { showSuccess } = useToasts();
  return <Button label="Save" onPress={() => showSuccess('Saved')} />;
}

/** Resolves to the style of the view that positions the toast. */
async function renderToast() {
  await renderAsync(
    <SafeAreaInsetsContext value={INSETS}>
      <TranslatorContext value={createTranslator('en')}>
        <OverlayHost>
          <SaveButton />
        </OverlayHost>
      </TranslatorContext>
    </SafeAreaInsetsContext>,
  );
  await fireEventAsync.press(screen.getByRole('button'));

  let element = await screen.findByText('Saved');
  while (StyleSheet.flatten(element.props.style)?.position !== 'absolute') element = element.parent;
  return StyleSheet.flatten(element.props.style);
}

it('positions a toast above the home indicator and the tab bar', async () => {
  const { bottom } = await renderToast();

  expect(bottom).toBeGreaterThan(INSETS.bottom + BURMESE_TAB_BAR_HEIGHT);
});

it('positions a toast below the status bar while the keyboard is visible', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  const { top } = await renderToast();

  expect(top).toBeGreaterThan(INSETS.top);
});
