import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palettes';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyContentProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that tell the user what to do next. */
  children?: ReactNode;
}

/** An empty, error or locked state. */
export function EmptyContent({ icon, title, message, tone, children }: EmptyContentProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      <AppText color="muted" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.sm },
});
