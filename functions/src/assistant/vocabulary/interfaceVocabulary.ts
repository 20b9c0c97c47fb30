import type { CatalogueId } from '../../../../src/lib/catalogue/documentCatalogue';
import type { Language } from '../../../../src/lib/localization/languages';
import { loadMessages } from '../../../../src/lib/localization/messages';
import { BASIC_TRAINING_PARTS, REQUIREMENTS } from '../../../../src/lib/readiness/requirements';
import { removeParentheticals } from '../../../../src/lib/text/lookupKey';
import type { PhraseTable, Vocabulary } from './vocabulary';

/** Returns the rank, vessel type and country names that the screens show in `language`. */
export function loadVoyageVocabulary(language: Language): Vocabulary {
  const { ranks, vesselTypes, countries } = loadMessages(language);
  return { ranks, vesselTypes, countries };
}

/** Returns the document names that the Vault and Readiness screens show in `language`. */
export function loadDocumentVocabulary(language: Language): Vocabulary {
  const { categories, readiness } = loadMessages(language);
  const { medical, coc, stcw, flagEndorsement, visa } = categories;
  const documents: PhraseTable<CatalogueId> = {
    medicalFitness: medical,
    certificateOfCompetency: coc,
  };
  for (const requirement of [...REQUIREMENTS, ...BASIC_TRAINING_PARTS]) {
    if (requirement.isFlagSpecific) continue;
    const name = readiness.requirements[requirement.id];
    // Except for the tanker courses, the types after the first are only accepted substitutes.
    const ids = requirement.catalogueIds.slice(0, requirement.isCargoSpecific ? undefined : 1);
    for (const id of ids) {
      documents[id] = [documents[id], name, removeParentheticals(name)].join('|');
    }
  }
  return { documents, categories: { stcw, flagEndorsement, visa } };
}
