import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

interface FigureCardProps {
  title: string;
  caption: string;
  onPress: () => void;
  /** The figure, in the `smallFigure` variant. */
  children: ReactNode;
}

/** Side by side in `Columns`, these cards have equal heights and aligned captions. */
export function FigureCard({ title, caption, onPress, children }: FigureCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <AppText variant="overline" color="muted">
        {title}
      </AppText>
      {children}
      <AppText variant="caption" color="muted" style={styles.caption}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  caption: { marginTop: 'auto' },
});
