import { View } from 'react-native';

import { AlertPermissionBanner } from '../../features/alerts/AlertPermissionBanner';
import { IncompleteRestoreBanner } from '../../features/backup/IncompleteRestoreBanner';
import { SyncStatusLine } from '../../features/backup/SyncStatusLine';
import { EmptyVaultContent } from '../../features/documents/EmptyVaultContent';
import { ExpiringNextSection } from '../../features/home/ExpiringNextSection';
import { PendingScansBanner } from '../../features/home/PendingScansBanner';
import { ScanDraftBanner } from '../../features/home/ScanDraftBanner';
import { ReadinessCard } from '../../features/readiness/ReadinessCard';
import { ContractCountdownCard } from '../../features/seaService/ContractCountdownCard';
import { EarlierOpenVoyageBanner } from '../../features/seaService/EarlierOpenVoyageBanner';
import { SeaTimeCard } from '../../features/seaService/SeaTimeCard';
import { SubscriptionBanner } from '../../features/subscription/SubscriptionBanner';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isCurrentDocument } from '../../lib/documents/documentStatus';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function HomeScreen() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const refreshControl = useSyncRefreshControl();
  const hasDocuments = useVaultStore('records', (state) => state.documents.some(isCurrentDocument));
  const hasVoyages = useVaultStore('records', (state) => state.voyages.length > 0);

  return (
    <ScreenLayout refreshControl={refreshControl}>
      <View>
        <ScreenHeading title={t('tabs.home')} />
        <SyncStatusLine />
      </View>
      <IncompleteRestoreBanner />
      <SubscriptionBanner />
      <AlertPermissionBanner />
      <ScanDraftBanner />
      <PendingScansBanner />
      <EarlierOpenVoyageBanner />
      <ContractCountdownCard />
      {(hasDocuments || hasVoyages) && (
        <Columns canTextWrap>
          <SeaTimeCard />
          <ReadinessCard />
        </Columns>
      )}
      {hasDocuments ? (
        <ExpiringNextSection />
      ) : (
        <EmptyVaultContent>
          <Button
            label={t('home.logVoyage')}
            variant="secondary"
            onPress={() => navigation.navigate('VoyageForm')}
          />
        </EmptyVaultContent>
      )}
    </ScreenLayout>
  );
}
