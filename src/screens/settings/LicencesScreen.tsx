import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { loadLicenceList, type LicenceNotice } from '../../lib/about/loadLicenceList';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { RowSectionList } from '../../ui/RowSectionList';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { Sheet } from '../../ui/Sheet';

function toRow(notice: LicenceNotice & { purpose?: string }) {
  return { id: notice.name, notice, subtitle: joinCaptionParts([notice.purpose, notice.licence]) };
}

export function LicencesScreen() {
  const { t } = useTranslator();
  const [openNotice, setOpenNotice] = useState<LicenceNotice | null>(null);
  const { ocrModels, countryNames, app, server, texts } = loadLicenceList();
  const credits = [
    { ...ocrModels, purpose: t('about.ocrCredit') },
    { ...countryNames, purpose: t('about.countryNamesCredit') },
  ];

  return (
    <ScreenLayout isScrollable={false}>
      <RowSectionList
        sections={[
          { key: 'credits', title: t('about.licenceSections.credits'), data: credits.map(toRow) },
          { key: 'app', title: t('about.licenceSections.app'), data: app.map(toRow) },
          { key: 'server', title: t('about.licenceSections.server'), data: server.map(toRow) },
        ]}
        header={<AppText color="muted">{t('about.licencesIntroduction')}</AppText>}
        renderRow={({ notice, subtitle }) => (
          <ListRow title={notice.name} subtitle={subtitle} onPress={() => setOpenNotice(notice)} />
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <AppText selectable variant="caption">
            {texts[openNotice.textIndex]}
          </AppText>
        </Sheet>
      )}
    </ScreenLayout>
  );
}
