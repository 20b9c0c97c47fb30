import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { THEME_PREFERENCES, type ThemePreference } from '../../lib/preferences/preferences';
import { OptionSheet } from '../forms/OptionSheet';

interface ThemeSheetProps {
  onClose: () => void;
}

export function ThemeSheet({ onClose }: ThemeSheetProps) {
  const { t } = useTranslator();
  const theme = useAppStore('preferences', (state) => state.preferences.theme);
  const updatePreferences = useAppStore('preferences', (state) => state.updatePreferences);
  const [saveTheme] = useAsyncAction(async (selectedTheme: ThemePreference) => {
    await updatePreferences({ theme: selectedTheme });
    onClose();
  }, 'errors.saveFailed');

  return (
    <OptionSheet
      title={t('settings.theme')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
      value={theme}
      onSelect={saveTheme}
      onClose={onClose}
    />
  );
}
