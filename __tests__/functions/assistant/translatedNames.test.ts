import { classifyIntent } from '../../../functions/src/assistant/intents/classifyIntent';
import { interpretQuestion } from '../../../functions/src/assistant/intents/interpretQuestion';
import { SUGGESTED_QUESTION_KEYS } from '../../../src/lib/assistant/suggestedQuestions';
import { getCatalogueEntry } from '../../../src/lib/catalogue/documentCatalogue';
import { DOCUMENT_CATEGORIES } from '../../../src/lib/documents/documentFields';
import { createTranslator } from '../../../src/lib/localization/createTranslator';
import { LANGUAGES } from '../../../src/lib/localization/languages';
import { BASIC_TRAINING_PARTS, REQUIREMENTS } from '../../../src/lib/readiness/requirements';
import { RANK_CODES } from '../../../src/lib/seaService/ranks';
import { VESSEL_TYPES } from '../../../src/lib/seaService/voyage';
import { buildAssistantRequest } from '../../support/assistant/assistantRequests';

function omitOther(codes) {
  return codes.filter((code) => code !== 'other');
}

describe.each(LANGUAGES)('in %s', (language) => {
  const { t } = createTranslator(language);

  function parseMessage(key) {
    return interpretQuestion(
      buildAssistantRequest(t(key, { flag: '' }), { language, vault: { documents: [] } }),
    );
  }

  function listUnresolvedNames(namespace, codes, isResolved) {
    return codes
      .filter((code) => !isResolved(parseMessage(`${namespace}.${code}`), code))
      .map((code) => `${code}: ${t(`${namespace}.${code}`)}`);
  }

  it('classifies the suggested questions', () => {
    expect(SUGGESTED_QUESTION_KEYS.map(parseMessage).map(classifyIntent)).toEqual([
      'readiness',
      'expiryInPeriod',
      'renewalOrder',
      'seaTime',
      'promotion',
    ]);
  });

  it('resolves each rank name', () => {
    const isResolved = ({ voyageFilter }, rank) => voyageFilter.ranks.join() === rank;

    expect(listUnresolvedNames('ranks', RANK_CODES, isResolved)).toEqual([]);
  });

  it('resolves each vessel type name', () => {
    const isResolved = ({ voyageFilter }, vesselType) =>
      voyageFilter.vesselTypes.join() === vesselType;

    expect(listUnresolvedNames('vesselTypes', omitOther(VESSEL_TYPES), isResolved)).toEqual([]);
  });

  it('resolves each category name', () => {
    const isResolved = ({ mentions: [mention] }, category) =>
      mention?.nameTokens.length === 0 &&
      (mention.category ?? getCatalogueEntry(mention.catalogueIds[0]).category) === category;

    expect(listUnresolvedNames('categories', omitOther(DOCUMENT_CATEGORIES), isResolved)).toEqual(
      [],
    );
  });

  it('resolves each requirement name', () => {
    const requirements = new Map(
      [...REQUIREMENTS, ...BASIC_TRAINING_PARTS].map(({ id, catalogueIds }) => [
        id,
        catalogueIds[0],
      ]),
    );
    const isResolved = ({ mentions: [mention], unknownTokenCount }, id) =>
      unknownTokenCount === 0 &&
      (mention?.category === id || mention?.catalogueIds.includes(requirements.get(id)));

    expect(
      listUnresolvedNames('readiness.requirements', [...requirements.keys()], isResolved),
    ).toEqual([]);
  });
});
