import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { LANGUAGE_ENDONYMS } from '../../lib/localization/languages';
import { usePalette } from '../../theme/PaletteContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { LanguageSheet } from './LanguageSheet';

export function LanguageButton() {
  const { t, language } = useTranslator();
  const { surface, border } = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('languagePicker.current', { language: LANGUAGE_ENDONYMS[language] })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { backgroundColor: surface, borderColor: border }]}
      >
        <Icon name="language" size={20} />
        <AppText variant="label">{LANGUAGE_ENDONYMS[language]}</AppText>
        <Icon name="expand-more" size={20} color="muted" />
      </Touchable>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: 1,
  },
});
