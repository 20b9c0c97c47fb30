import { useAppStore } from '../../hooks/useAppStore';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';

/** Shown until a restore's first pull completes, so that absent records do not appear lost. */
export function IncompleteRestoreBanner() {
  const { t } = useTranslator();
  const isRestore = useAppStore('session', (state) => state.session?.isRestore);
  const hasCompletedFirstPull = useVaultStore('sync', (state) => state.hasCompletedFirstPull);
  if (!isRestore || hasCompletedFirstPull) return null;
  return <Banner tone="warning" icon="cloud-download" message={t('restore.interrupted')} />;
}
