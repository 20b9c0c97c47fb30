import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ScreenHeadingProps {
  title: string;
  subtitle?: string;
  /** Icon buttons shown after the title. */
  children?: ReactNode;
}

/** The large title of a screen that has no native header. */
export function ScreenHeading({ title, subtitle, children }: ScreenHeadingProps) {
  const isNarrowLayout = useIsNarrowLayout();
  const subtitleText = subtitle ? <AppText color="muted">{subtitle}</AppText> : null;
  return (
    <View>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText role="heading" variant={isNarrowLayout ? 'smallTitle' : 'title'}>
            {title}
          </AppText>
          {!isNarrowLayout && subtitleText}
        </View>
        {children}
      </View>
      {isNarrowLayout && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
