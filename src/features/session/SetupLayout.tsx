import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/PaletteContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';

const SETUP_STAGES = ['signIn', 'recoveryCode', 'lock', 'notifications'] as const;

export interface SetupHeading {
  /** Omitted when the screen is shown outside the initial set-up. */
  stage?: (typeof SETUP_STAGES)[number];
  title: string;
  message: string;
}

interface SetupLayoutProps extends SetupHeading {
  footer: ReactNode;
  children: ReactNode;
}

function StageIndicator({ stageIndex }: { stageIndex: number }) {
  const { t } = useTranslator();
  const { primary, border } = usePalette();
  return (
    <View style={styles.indicator}>
      {SETUP_STAGES.map((stage, index) => (
        <View
          key={stage}
          style={[styles.segment, { backgroundColor: index <= stageIndex ? primary : border }]}
        />
      ))}
      <AppText variant="caption" color="muted" style={styles.stageText}>
        {t('setup.step', { number: stageIndex + 1, total: SETUP_STAGES.length })}
      </AppText>
    </View>
  );
}

export function SetupLayout({ stage, title, message, footer, children }: SetupLayoutProps) {
  return (
    <ScreenLayout footer={footer}>
      {stage && <StageIndicator stageIndex={SETUP_STAGES.indexOf(stage)} />}
      <ScreenHeading title={title} subtitle={message} />
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.round },
  stageText: { marginLeft: SPACING.sm },
});
