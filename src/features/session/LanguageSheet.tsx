import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from '../../lib/localization/languages';
import { OptionSheet } from '../forms/OptionSheet';

interface LanguageSheetProps {
  /** Runs before the preference is saved. */
  onSelect?: (language: Language) => Promise<void>;
  onClose: () => void;
}

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] }));

/** Saves the selected language as a preference, then closes. */
export function LanguageSheet({ onSelect, onClose }: LanguageSheetProps) {
  const { t, language } = useTranslator();
  const updatePreferences = useAppStore('preferences', (state) => state.updatePreferences);
  const [saveLanguage] = useAsyncAction(async (selectedLanguage: Language) => {
    await onSelect?.(selectedLanguage);
    await updatePreferences({ language: selectedLanguage });
    onClose();
  }, 'errors.saveFailed');

  return (
    <OptionSheet
      title={t('languagePicker.title')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onSelect={saveLanguage}
      onClose={onClose}
    />
  );
}
