import { Platform, StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { formatRecoveryCode, splitRecoveryCode } from '../../lib/session/recoveryCode';
import { usePalette } from '../../theme/PaletteContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useToasts } from '../../ui/useToasts';

interface RecoveryCodeCardProps {
  recoveryCode: string;
}

export function RecoveryCodeCard({ recoveryCode }: RecoveryCodeCardProps) {
  const { t } = useTranslator();
  const { canvas } = usePalette();
  const { operatingSystem } = useServices();
  const { showSuccess } = useToasts();
  const [copyCode] = useAsyncAction(async () => {
    await operatingSystem.copyText(formatRecoveryCode(recoveryCode));
    showSuccess(t('recoveryCode.copied'));
  });

  return (
    <>
      <Card>
        <View style={styles.grid}>
          {splitRecoveryCode(recoveryCode).map((group, index) => (
            <View key={index} style={[styles.cell, { backgroundColor: canvas }]}>
              {/* The spaces make a screen reader spell the group instead of pronouncing it. */}
              <AppText aria-label={[...group].join(' ')} variant="smallFigure" style={styles.group}>
                {group}
              </AppText>
            </View>
          ))}
        </View>
        <Button
          label={t('recoveryCode.copy')}
          variant="secondary"
          icon="content-copy"
          onPress={copyCode}
        />
      </Card>
      <Banner tone="warning" icon="edit-note" message={t('recoveryCode.advice')} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    minWidth: '45%',
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    borderRadius: RADII.control,
  },
  group: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontWeight: '700',
    letterSpacing: 2,
  },
});
