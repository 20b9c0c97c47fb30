import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { SwitchRow } from '../../ui/SwitchRow';

export function PrivacySection() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const hasAiConsent = useVaultStore('consent', (state) => state.aiConsent === 'granted');
  const setAiConsent = useVaultStore('consent', (state) => state.setAiConsent);
  const [withdrawConsent] = useAsyncAction(() => setAiConsent('declined'), 'errors.saveFailed');

  return (
    <>
      <SectionHeading title={t('settings.sections.privacy')} />
      <RowGroup>
        <ListRow
          icon="key"
          title={t('screenTitles.recoveryCode')}
          subtitle={t('settings.recoveryCodeHint')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
        <SwitchRow
          icon="document-scanner"
          title={t('screenTitles.aiConsent')}
          subtitle={t(hasAiConsent ? 'settings.aiAllowed' : 'settings.aiNotAllowed')}
          isChecked={hasAiConsent}
          onChange={() => (hasAiConsent ? withdrawConsent() : navigation.navigate('AiConsent'))}
        />
      </RowGroup>
    </>
  );
}
