import { useState } from 'react';
import { View } from 'react-native';

import { useProfile, useProfileUpdate } from '../../hooks/useProfile';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { CV_SECTION_IDS, type CvSectionId } from '../../lib/cv/cvSections';
import { LANGUAGE_ENDONYMS } from '../../lib/localization/languages';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';

export function CvOptions() {
  const { t, language } = useTranslator();
  const navigation = useRootNavigation();
  const profile = useProfile();
  const updateProfile = useProfileUpdate();
  const [isSelectingSections, setIsSelectingSections] = useState(false);
  const visibleSectionIds = CV_SECTION_IDS.filter((id) => !profile.hiddenCvSectionIds.includes(id));
  const hasContactDetails = profile.displayName && (profile.phoneNumber ?? profile.contactEmail);

  function setSectionVisibility(sectionId: CvSectionId, isVisible: boolean) {
    const otherIds = profile.hiddenCvSectionIds.filter((id) => id !== sectionId);
    updateProfile({ hiddenCvSectionIds: isVisible ? otherIds : [...otherIds, sectionId] });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="person"
          iconTone={hasContactDetails ? 'primary' : 'warning'}
          title={t('cv.options.profile')}
          subtitle={t(
            hasContactDetails ? 'cv.options.profileHint' : 'cv.options.profileIncomplete',
          )}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="checklist"
          title={t('cv.options.sections')}
          subtitle={t('cv.options.sectionCount', {
            visible: visibleSectionIds.length,
            total: CV_SECTION_IDS.length,
          })}
          onPress={() => setIsSelectingSections(true)}
        />
        {language !== 'en' && (
          <SwitchRow
            icon="translate"
            title={t('cv.options.language', { language: LANGUAGE_ENDONYMS[language] })}
            subtitle={t('cv.options.languageHint')}
            isChecked={profile.isCvInInterfaceLanguage}
            onChange={(isCvInInterfaceLanguage) => updateProfile({ isCvInInterfaceLanguage })}
          />
        )}
      </RowGroup>
      {isSelectingSections && (
        <Sheet title={t('cv.options.sections')} onClose={() => setIsSelectingSections(false)}>
          <View>
            {CV_SECTION_IDS.map((id) => (
              <SwitchRow
                key={id}
                title={t(`cv.sections.${id}`)}
                isChecked={visibleSectionIds.includes(id)}
                onChange={(isVisible) => setSectionVisibility(id, isVisible)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
