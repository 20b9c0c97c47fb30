import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';
import { Sheet } from '../../ui/Sheet';
import { TextButton } from '../../ui/TextButton';

export function LostCodeButton() {
  const { t } = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <TextButton label={t('restore.lostCode')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t('restore.lostCode')} onClose={() => setIsSheetOpen(false)}>
          <AppText>{t('restore.lostCodeOtherPhone')}</AppText>
          <AppText>{t('restore.lostCodeNewVault')}</AppText>
        </Sheet>
      )}
    </>
  );
}
