import { renderAsync } from '@testing-library/react-native';

import { AppStoresContext } from '../../../src/hooks/useAppStore';
import { ServicesContext } from '../../../src/hooks/useServices';
import { RecoveryCodeScreen } from '../../../src/screens/session/RecoveryCodeScreen';
import { PaletteProvider } from '../../../src/shell/PaletteProvider';
import { TranslatorProvider } from '../../../src/shell/TranslatorProvider';
import { createAppStores, loadAppStores } from '../../../src/store/createAppStores';
import { OverlayHost } from '../../../src/ui/OverlayHost';
import { provisionDevice } from '../../support/provisionDevice';
import { readRecoveryCode, unlockWithPin } from '../../support/sessionFlows';
import { pressButton } from '../../support/userActions';

const PIN = '482913';

async function requestRecoveryCode({ pin, biometricResult = 'success' }) {
  const { device, account } = await provisionDevice({ pin });
  device.services.deviceAuthenticator.result = biometricResult;
  const appStores = createAppStores(device.services);
  await loadAppStores(appStores);
  const view = await renderAsync(
    <ServicesContext value={device.services}>
      <AppStoresContext value={appStores}>
        <PaletteProvider>
          <TranslatorProvider>
            <OverlayHost>
              <RecoveryCodeScreen />
            </OverlayHost>
          </TranslatorProvider>
        </PaletteProvider>
      </AppStoresContext>
    </ServicesContext>,
  );
  await pressButton(view, 'Show recovery code');
  return { view, recoveryCode: account.recoveryCode };
}

it('shows the code after a successful biometric prompt', async () => {
  const { view, recoveryCode } = await requestRecoveryCode({ biometricResult: 'success' });

  expect(await readRecoveryCode(view)).toBe(recoveryCode);
});

it.each(['failure', 'unavailable'])(
  'hides the code after the result %s',
  async (biometricResult) => {
    const { view, recoveryCode } = await requestRecoveryCode({ biometricResult });

    expect(view.queryByText(recoveryCode.slice(0, 6))).toBeNull();
  },
);

it('shows the code after the correct PIN', async () => {
  const { view, recoveryCode } = await requestRecoveryCode({ pin: PIN });

  await unlockWithPin(view, PIN);

  expect(await readRecoveryCode(view)).toBe(recoveryCode);
});

it('hides the code when the sheet is closed after a wrong PIN', async () => {
  const { view, recoveryCode } = await requestRecoveryCode({ pin: PIN });
  await unlockWithPin(view, '000000');

  await pressButton(view, 'Close');

  expect(view.queryByText(recoveryCode.slice(0, 6))).toBeNull();
  expect(view.getByRole('button', { name: 'Show recovery code' })).toBeEnabled();
});
