import { useMemo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { buildCvModel } from '../../lib/cv/buildCvModel';
import { selectCvDocuments } from '../../lib/cv/documentTables';
import { groupDocumentsByFilter } from '../../lib/documents/documentLists';
import { useProfile } from '../profile/useProfile';
import { useVoyages } from '../seaService/useVoyages';

export type Cv = ReturnType<typeof useCv>;

export function useCv() {
  const { language: interfaceLanguage } = useTranslator();
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const voyages = useVoyages();
  const documents = useVaultStore('records', (state) => state.documents);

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
