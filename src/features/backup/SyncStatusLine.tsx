import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { getBackupState } from '../../lib/sync/getBackupState';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { BACKUP_STATE_APPEARANCE } from './backupStateAppearance';
import { SyncProblemBanners } from './SyncProblemBanners';
import { useBackupConditions } from './useBackupConditions';

/** The line below Home's title, followed by a banner for each problem that the user must see. */
export function SyncStatusLine() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const conflictCount = useVaultStore('records', (state) => state.conflicts.length);
  const conditions = useBackupConditions();
  const backupState = getBackupState(conditions);
  const { pendingRecordCount } = conditions;
  const statusText = joinCaptionParts([
    t(`backup.states.${backupState}.title`),
    pendingRecordCount > 0 && t('backup.pendingChangeCount', { count: pendingRecordCount }),
  ]);
  const openBackup = () => navigation.navigate('Backup');

  return (
    <View style={styles.container}>
      <Touchable accessibilityHint={t('backup.openHint')} onPress={openBackup} style={styles.line}>
        <Icon name={BACKUP_STATE_APPEARANCE[backupState].icon} size={16} color="muted" />
        <AppText color="muted" style={styles.text}>
          {statusText}
        </AppText>
        <Icon name="chevron-right" size={16} color="muted" />
      </Touchable>
      <SyncProblemBanners conditions={conditions} />
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon="call-split"
          message={t('conflicts.count', { count: conflictCount })}
          action={{ label: t('conflicts.review'), onPress: openBackup }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    // The negative margin cancels the padding, which exists only to enlarge the touch target.
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
  text: { flexShrink: 1 },
});
