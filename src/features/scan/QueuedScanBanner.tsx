import { ActivityIndicator } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { QueuedScanStatus } from '../../lib/documents/extractionQueue';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { usePalette } from '../../theme/PaletteContext';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import type { LabelledAction } from '../../ui/TextButton';

interface QueuedScanBannerProps {
  document: VaultDocument;
}

export function QueuedScanBanner({ document }: QueuedScanBannerProps) {
  const { t } = useTranslator();
  const palette = usePalette();
  const navigation = useRootNavigation();
  const status = useVaultStore('extraction', (state) => state.getScanStatus(document));
  const forceExtraction = useVaultStore('extraction', (state) => state.forceExtraction);

  if (status === 'inProgress') {
    return (
      <RowGroup>
        <ListRow
          icon="document-scanner"
          title={t('extraction.reading')}
          subtitle={t('extraction.readingHint')}
          trailing={<ActivityIndicator color={palette.primary} aria-label={t('common.loading')} />}
        />
      </RowGroup>
    );
  }

  const extractAction = {
    label: t('extraction.readNow'),
    onPress: () => forceExtraction(document),
  };
  const retryAction = { ...extractAction, label: t('common.retry') };
  const actions: Partial<Record<QueuedScanStatus, LabelledAction>> = {
    noEntitlement: {
      label: t('locked.subscribe'),
      onPress: () => navigation.navigate('Subscription'),
    },
    noConsent: { label: t('extraction.turnOn'), onPress: () => navigation.navigate('AiConsent') },
    notSignedIn: {
      label: t('screenTitles.renewSignIn'),
      onPress: () => navigation.navigate('RenewSignIn'),
    },
    dataSaver: extractAction,
    otherDevice: extractAction,
    imageUnavailable: retryAction,
    rateLimited: retryAction,
    requestFailed: retryAction,
  };

  return (
    <Banner
      tone="neutral"
      icon={status === 'offline' ? 'cloud-off' : 'schedule'}
      title={t('scan.saved')}
      message={t(`extraction.queued.${status}`)}
      action={actions[status]}
    />
  );
}
