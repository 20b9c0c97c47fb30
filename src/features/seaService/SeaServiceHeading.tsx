import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { shareVoyageCsv } from '../../services/seaService/voyageCsvFiles';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { useSeaTime } from './useSeaTime';

export function SeaServiceHeading() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const { fileSharer } = useServices();
  const currentDate = useCurrentDate();
  const voyages = useVoyages();
  const { totalDays, servedDays } = useSeaTime();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [exportVoyages] = useAsyncAction(() => shareVoyageCsv(fileSharer, voyages, currentDate));

  return (
    <ScreenHeading
      title={t('tabs.seaService')}
      subtitle={joinCaptionParts([
        t('common.days', { count: totalDays }),
        servedDays < totalDays && t('seaTime.servedSoFar', { days: servedDays }),
      ])}
    >
      <IconButton
        icon="more-vert"
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <IconButton
        icon="add"
        isFilled
        label={t('seaService.logVoyage')}
        onPress={() => navigation.navigate('VoyageForm')}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('tabs.seaService')}
          items={[
            {
              icon: 'upload-file',
              title: t('seaService.importCsv'),
              onPress: () => navigation.navigate('VoyageImport'),
            },
            { icon: 'share', title: t('seaService.exportCsv'), onPress: exportVoyages },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenHeading>
  );
}
