import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import type { TranslationKey } from '../lib/localization/messages';
import { usePalette } from '../theme/PaletteContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { TabParams } from './routeParams';

const TABS: Record<keyof TabParams, { icon: IconName; labelKey: TranslationKey }> = {
  Home: { icon: 'home', labelKey: 'tabs.home' },
  Vault: { icon: 'folder', labelKey: 'tabs.vault' },
  SeaService: { icon: 'directions-boat', labelKey: 'tabs.seaService' },
  Assistant: { icon: 'chat', labelKey: 'tabs.assistant' },
  Settings: { icon: 'settings', labelKey: 'tabs.settings' },
};

// At this window width, the longest word of any translated label just fits its tab.
const MIN_WINDOW_WIDTH = 320;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslator();
  const palette = usePalette();
  const barWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const maxFontScale = Math.max(1, barWidth / MIN_WINDOW_WIDTH);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={[styles.tab, { borderColor: isSelected ? palette.primary : palette.surface }]}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText
              variant="tab"
              color={color}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: 128,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: SPACING.sm,
    borderTopWidth: 3,
  },
  label: { textAlign: 'center' },
});
