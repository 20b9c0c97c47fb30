import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ColumnsProps {
  children: ReactNode;
}

/** Lays its children out in equal columns, or stacked in a narrow layout. */
export function Columns({ children }: ColumnsProps) {
  const isSideBySide = !useIsNarrowLayout();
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
