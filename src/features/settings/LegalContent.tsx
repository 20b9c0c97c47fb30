import { Fragment } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { LEGAL_SECTION_KEYS } from '../../lib/about/legalSections';
import type { RootStackParams } from '../../navigation/routeParams';
import { AppText } from '../../ui/AppText';
import { SectionHeading } from '../../ui/SectionHeading';

export function LegalContent({ page }: RootStackParams['Legal']) {
  const { t } = useTranslator();
  return LEGAL_SECTION_KEYS[page].map((sectionKey) => (
    <Fragment key={sectionKey}>
      <SectionHeading title={t(`${sectionKey}.title`)} />
      <AppText>{t(`${sectionKey}.text`)}</AppText>
    </Fragment>
  ));
}
