import { useMemo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDocuments } from '../../hooks/useDocuments';
import { useProfile } from '../../hooks/useProfile';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { buildCvModel } from '../../lib/cv/buildCvModel';
import { selectCvDocuments } from '../../lib/cv/documentTables';
import { groupDocumentsByFilter } from '../../lib/documents/documentLists';

export type Cv = ReturnType<typeof useCv>;

export function useCv() {
  const { language: interfaceLanguage } = useTranslator();
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const voyages = useVoyages();
  const documents = useDocuments();

  return useMemo(() => {
    const source = { profile, documents, voyages, currentDate, interfaceLanguage };
    const { expired, pendingExtraction } = groupDocumentsByFilter(documents, currentDate);
    return {
      source,
      model: buildCvModel(source),
      expiredDocuments: selectCvDocuments(expired, profile.hiddenCvSectionIds),
      unreviewedCount: pendingExtraction.length,
    };
  }, [profile, documents, voyages, currentDate, interfaceLanguage]);
}
