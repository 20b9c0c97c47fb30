import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme/PaletteContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';

interface ScreenLayoutProps {
  children: ReactNode;
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass `false` for a virtualised list, and give the list `CONTENT_CONTAINER_STYLE`. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The root of every screen: safe area, scrolling, keyboard avoidance and content width. */
export function ScreenLayout({
  children,
  footer,
  isScrollable = true,
  refreshControl,
}: ScreenLayoutProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const headerHeight = useContext(HeaderHeightContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeAreaPadding, { backgroundColor: palette.canvas }]}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasHeader ? headerHeight : 0}
        style={styles.fill}
      >
        {isScrollable ? (
          <FormScrollView
            refreshControl={refreshControl}
            contentContainerStyle={[CONTENT_CONTAINER_STYLE, styles.spacedContent]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          // With a large font, the footer alone can exceed the height above the keyboard.
          <ScrollView
            alwaysBounceVertical={false}
            scrollsToTop={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.footer, { borderColor: palette.border }]}
            contentContainerStyle={[styles.column, styles.footerContent]}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.lg },
  content: { flexGrow: 1 },
  spacedContent: { gap: SPACING.md },
  footer: { flexGrow: 0, borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { paddingVertical: SPACING.md, gap: SPACING.sm },
});

export const CONTENT_CONTAINER_STYLE = [styles.column, styles.content];
