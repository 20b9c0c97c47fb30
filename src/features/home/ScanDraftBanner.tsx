import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';

/** Links to the pages of a scan that was open when the process was terminated. */
export function ScanDraftBanner() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const draft = useVaultStore('scanDrafts', (state) => state.drafts[0]);
  if (!draft) return null;

  return (
    <Banner
      tone="primary"
      icon="photo-camera"
      message={t('home.unsavedScan')}
      action={{
        label: t('common.continue'),
        onPress: () => navigation.navigate('Scan', draft.target),
      }}
    />
  );
}
