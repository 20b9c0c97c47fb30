import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import type { Tone } from '../theme/palettes';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export interface RowContent {
  title: string;
  subtitle?: string;
  /** A highlighted line below the subtitle. */
  warning?: string;
  icon?: IconName;
  iconTone?: Tone;
}

interface ListRowProps
  extends RowContent, Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  /** A `StatusPill`. It moves below the text in a narrow layout. */
  badge?: ReactNode;
  /** Defaults to a chevron on a pressable row without a badge. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const BADGE_WIDTH_RATIOS = { si: 1.15, uk: 1.1, my: 1.1 };

export function ListRow({
  title,
  subtitle,
  warning,
  icon,
  iconTone,
  badge,
  trailing,
  onPress,
  ...pressableProps
}: ListRowProps) {
  const isNarrowLayout = useIsNarrowLayout(BADGE_WIDTH_RATIOS);
  const hasChevron = onPress && !badge && trailing === undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {warning ? (
          <AppText variant="badge" color="warning">
            {warning}
          </AppText>
        ) : null}
        {isNarrowLayout && badge && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isNarrowLayout && badge}
      {hasChevron ? <Icon name="chevron-right" color="muted" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...pressableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  stackedBadge: { flexDirection: 'row', marginTop: 2 },
});
