import { ChatLayout } from '../../features/assistant/ChatLayout';
import { AiConsentContent } from '../../features/consent/AiConsentContent';
import { LockedFeatureContent } from '../../features/subscription/LockedFeatureContent';
import { useAssistantEngine } from '../../hooks/useAssistantEngine';
import { useArePaidFeaturesLocked } from '../../hooks/useEntitlement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function AssistantScreen() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const arePaidFeaturesLocked = useArePaidFeaturesLocked();
  const engine = useAssistantEngine();
  const hasConsent = useVaultStore('consent', (state) =>
    engine === 'languageModel' ? state.hasLanguageModelConsent : state.aiConsent === 'granted',
  );

  function leaveIfDeclined(aiConsent: 'granted' | 'declined') {
    if (aiConsent === 'declined') navigation.navigate('Tabs', { screen: 'Home' });
  }

  if (hasConsent && !arePaidFeaturesLocked) return <ChatLayout />;
  return (
    <ScreenLayout>
      <ScreenHeading title={t('tabs.assistant')} />
      {arePaidFeaturesLocked ? (
        <LockedFeatureContent feature="assistant" />
      ) : (
        <AiConsentContent onDecided={leaveIfDeclined} />
      )}
    </ScreenLayout>
  );
}
