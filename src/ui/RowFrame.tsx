import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { RADII, SPACING } from '../theme/tokens';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's segment of a card. Virtualised lists use it directly; others use `RowGroup`. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps) {
  const { surface, border } = usePalette();
  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: surface, borderColor: border },
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.md, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1 },
});
