import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTranslator } from '../i18n/TranslatorContext';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { ConflictReviewScreen } from '../screens/backup/ConflictReviewScreen';
import { AiConsentScreen } from '../screens/documents/AiConsentScreen';
import { DocumentDetailScreen } from '../screens/documents/DocumentDetailScreen';
import { DocumentFormScreen } from '../screens/documents/DocumentFormScreen';
import { PageViewerScreen } from '../screens/documents/PageViewerScreen';
import { ScanScreen } from '../screens/documents/ScanScreen';
import { PromotionScreen } from '../screens/seaService/PromotionScreen';
import { VoyageFormScreen } from '../screens/seaService/VoyageFormScreen';
import { VoyageImportScreen } from '../screens/seaService/VoyageImportScreen';
import { RecoveryCodeScreen } from '../screens/session/RecoveryCodeScreen';
import { RenewSignInScreen } from '../screens/session/RenewSignInScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AlertSettingsScreen } from '../screens/settings/AlertSettingsScreen';
import { DataTransferScreen } from '../screens/settings/DataTransferScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { SubscriptionScreen } from '../screens/settings/SubscriptionScreen';
import { CvBuilderScreen } from '../screens/signOn/CvBuilderScreen';
import { ProfileScreen } from '../screens/signOn/ProfileScreen';
import { ReadinessScreen } from '../screens/signOn/ReadinessScreen';
import { ShareCopiesScreen } from '../screens/signOn/ShareCopiesScreen';
import { STACK_SCREEN_OPTIONS } from './navigationAppearance';
import type { RootStackParams } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function MainNavigator() {
  const { t } = useTranslator();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen
        name="Scan"
        component={ScanScreen}
        options={{ title: t('screenTitles.scan') }}
      />
      <Stack.Screen
        name="DocumentForm"
        component={DocumentFormScreen}
        options={{ title: t('screenTitles.documentForm') }}
      />
      <Stack.Screen
        name="DocumentDetail"
        component={DocumentDetailScreen}
        options={{ title: t('screenTitles.documentDetail') }}
      />
      <Stack.Screen
        name="PageViewer"
        component={PageViewerScreen}
        options={{ title: t('screenTitles.pageViewer') }}
      />
      <Stack.Screen
        name="AiConsent"
        component={AiConsentScreen}
        options={{ title: t('screenTitles.aiConsent') }}
      />
      <Stack.Screen
        name="VoyageForm"
        component={VoyageFormScreen}
        options={{ title: t('screenTitles.voyageForm') }}
      />
      <Stack.Screen
        name="VoyageImport"
        component={VoyageImportScreen}
        options={{ title: t('screenTitles.voyageImport') }}
      />
      <Stack.Screen
        name="Promotion"
        component={PromotionScreen}
        options={{ title: t('screenTitles.promotion') }}
      />
      <Stack.Screen
        name="Readiness"
        component={ReadinessScreen}
        options={{ title: t('screenTitles.readiness') }}
      />
      <Stack.Screen
        name="CvBuilder"
        component={CvBuilderScreen}
        options={{ title: t('screenTitles.cvBuilder') }}
      />
      <Stack.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('screenTitles.profile') }}
      />
      <Stack.Screen
        name="ShareCopies"
        component={ShareCopiesScreen}
        options={{ title: t('screenTitles.shareCopies') }}
      />
      <Stack.Screen
        name="Backup"
        component={BackupScreen}
        options={{ title: t('screenTitles.backup') }}
      />
      <Stack.Screen
        name="ConflictReview"
        component={ConflictReviewScreen}
        options={{ title: t('screenTitles.conflictReview') }}
      />
      <Stack.Screen
        name="RenewSignIn"
        component={RenewSignInScreen}
        options={{ title: t('screenTitles.renewSignIn') }}
      />
      <Stack.Screen
        name="Subscription"
        component={SubscriptionScreen}
        options={{ title: t('screenTitles.subscription') }}
      />
      <Stack.Screen
        name="AlertSettings"
        component={AlertSettingsScreen}
        options={{ title: t('screenTitles.alertSettings') }}
      />
      <Stack.Screen
        name="RecoveryCode"
        component={RecoveryCodeScreen}
        options={{ title: t('screenTitles.recoveryCode') }}
      />
      <Stack.Screen
        name="DataTransfer"
        component={DataTransferScreen}
        options={{ title: t('screenTitles.dataTransfer') }}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: t('screenTitles.deleteAccount') }}
      />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={{ title: t('screenTitles.about') }}
      />
      <Stack.Screen
        name="Legal"
        component={LegalScreen}
        options={({ route }) => ({ title: t(`screenTitles.${route.params.page}`) })}
      />
      <Stack.Screen
        name="Licences"
        component={LicencesScreen}
        options={{ title: t('screenTitles.licences') }}
      />
    </Stack.Navigator>
  );
}
