import { AiConsentContent } from '../../features/consent/AiConsentContent';
import type { ScreenProps } from '../../navigation/routeParams';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function AiConsentScreen({ navigation }: ScreenProps<'AiConsent'>) {
  return (
    <ScreenLayout>
      <AiConsentContent onDecided={() => navigation.goBack()} />
    </ScreenLayout>
  );
}
