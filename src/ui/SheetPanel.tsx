import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/PaletteContext';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Fills the screen and does not scroll, for content that has its own virtualised list. */
  isFullHeight?: boolean;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, isFullHeight, footer, children }: SheetPanelProps) {
  const { t } = useTranslator();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor: palette.scrim, paddingTop: insets.top + SPACING.xxl },
      ]}
    >
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          {
            backgroundColor: palette.surface,
            borderColor: palette.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="section" numberOfLines={5} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={[styles.content, styles.footer, { borderColor: palette.border }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  footer: { paddingTop: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
