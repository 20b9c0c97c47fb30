import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton, type LabelledAction } from './TextButton';

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: LabelledAction;
  /** Controls shown below the message. */
  children?: ReactNode;
}

export function Banner({ tone, message, title, icon, action, children }: BannerProps) {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.row}>
        {icon && <Icon name={icon} color={tone} />}
        <View style={styles.content}>
          <View
            accessible
            role={tone === 'danger' ? 'alert' : undefined}
            aria-live="polite"
            style={styles.text}
          >
            {title ? (
              <AppText variant="bodyStrong" color={tone}>
                {title}
              </AppText>
            ) : null}
            <AppText color={tone}>{message}</AppText>
          </View>
          {action && (
            <View style={styles.action}>
              <TextButton {...action} tone={tone === 'neutral' ? 'primary' : tone} />
            </View>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, gap: SPACING.sm, borderRadius: RADII.control },
  row: { flexDirection: 'row', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the banner's padding.
  action: { maxWidth: '100%', marginVertical: -SPACING.md },
});
