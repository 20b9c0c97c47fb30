import { useAssistantEngine } from '../../hooks/useAssistantEngine';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

interface AiConsentContentProps {
  /** Called after the decision has been stored. */
  onDecided: (aiConsent: 'granted' | 'declined') => void;
}

const STATEMENTS = [
  { name: 'sent', icon: 'cloud-upload' },
  { name: 'notKept', icon: 'auto-delete' },
  { name: 'notShared', icon: 'lock' },
] as const;

/** The consent text and its two buttons, for the content of a `ScreenLayout`. */
export function AiConsentContent({ onDecided }: AiConsentContentProps) {
  const { t } = useTranslator();
  const engine = useAssistantEngine();
  const setAiConsent = useVaultStore('consent', (state) => state.setAiConsent);
  const [saveDecision] = useAsyncAction(async (aiConsent: 'granted' | 'declined') => {
    await setAiConsent(aiConsent, engine);
    onDecided(aiConsent);
  }, 'errors.saveFailed');

  return (
    <>
      <AppText role="heading" variant="section">
        {t('aiConsent.title')}
      </AppText>
      <AppText color="muted">{t('aiConsent.introduction')}</AppText>
      <RowGroup>
        {STATEMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`aiConsent.${name}.title`)}
            subtitle={t(`aiConsent.${name}.message`)}
          />
        ))}
        <ListRow
          icon="chat"
          title={t(`assistant.engines.${engine}.title`)}
          subtitle={t(`assistant.engines.${engine}.message`)}
        />
      </RowGroup>
      <AppText color="muted">{t('aiConsent.declineOutcome')}</AppText>
      <Button label={t('aiConsent.allow')} onPress={() => saveDecision('granted')} />
      <Button
        label={t('common.notNow')}
        variant="secondary"
        onPress={() => saveDecision('declined')}
      />
    </>
  );
}
