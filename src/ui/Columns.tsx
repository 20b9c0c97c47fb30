import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ColumnsProps {
  children: ReactNode;
  /** For cards, whose text wraps well. A field's date or a button's label needs one line. */
  canTextWrap?: boolean;
}

const SINGLE_LINE_WIDTH_RATIOS = {
  uk: 1.25,
  my: 1.25,
  zh: 1.25,
  si: 1.1,
  bn: 1.1,
  ro: 1.1,
  vi: 1.1,
};

/** Lays its children out in equal columns, or stacked in a narrow layout. */
export function Columns({ children, canTextWrap }: ColumnsProps) {
  const isSideBySide = !useIsNarrowLayout(canTextWrap ? {} : SINGLE_LINE_WIDTH_RATIOS);
  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={isSideBySide && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
