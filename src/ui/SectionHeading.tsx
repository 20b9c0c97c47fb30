import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { TextButton, type LabelledAction } from './TextButton';

interface SectionHeadingProps {
  title: string;
  action?: LabelledAction;
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  const palette = usePalette();
  return (
    <View style={[styles.heading, action && styles.headingWithAction]}>
      <View style={[styles.accentBar, { backgroundColor: palette.primary }]} />
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  // Compensates for the height of the action's touch target.
  headingWithAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  accentBar: { width: 4, height: 20, borderRadius: RADII.round },
  title: { flex: 1 },
});
