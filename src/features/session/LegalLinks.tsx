import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { RootStackParams } from '../../navigation/routeParams';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Sheet } from '../../ui/Sheet';
import { TextButton } from '../../ui/TextButton';
import { LegalContent } from '../settings/LegalContent';

export function LegalLinks() {
  const { t } = useTranslator();
  const [openPage, setOpenPage] = useState<RootStackParams['Legal']['page'] | null>(null);

  return (
    <View style={styles.row}>
      <AppText color="muted">{t('welcome.trial')}</AppText>
      <View style={styles.links}>
        <TextButton label={t('screenTitles.privacy')} onPress={() => setOpenPage('privacy')} />
        <TextButton label={t('screenTitles.terms')} onPress={() => setOpenPage('terms')} />
      </View>
      {openPage && (
        <Sheet title={t(`screenTitles.${openPage}`)} onClose={() => setOpenPage(null)}>
          <LegalContent page={openPage} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    // The links' touch targets extend into the footer's padding.
    marginBottom: -SPACING.sm,
  },
  links: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
