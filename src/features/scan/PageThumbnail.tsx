import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { Touchable } from '../../ui/Touchable';

interface PageThumbnailProps {
  pageIndex: number;
  pageCount: number;
  onPress: () => void;
  style: ViewStyle;
  children: ReactNode;
}

export function PageThumbnail({
  pageIndex,
  pageCount,
  style,
  ...touchableProps
}: PageThumbnailProps) {
  const { t } = useTranslator();
  const { surface, border } = usePalette();
  return (
    <Touchable
      {...touchableProps}
      aria-label={t('scan.pagePosition', { page: pageIndex + 1, total: pageCount })}
      style={[styles.thumbnail, { backgroundColor: surface, borderColor: border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADII.control, borderWidth: 1, overflow: 'hidden' },
});
