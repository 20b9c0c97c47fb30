import { DOCUMENT_CATALOGUE } from '../../../src/lib/catalogue/documentCatalogue';
import { findCatalogueEntry } from '../../../src/lib/catalogue/findCatalogueEntry';

describe('findCatalogueEntry', () => {
  it.each(DOCUMENT_CATALOGUE)('maps the title and every alias of $id to that entry', (entry) => {
    const names = [entry.title, ...entry.aliases, ...(entry.fallbackAliases ?? [])];

    expect(names.filter((name) => findCatalogueEntry(name)?.id !== entry.id)).toEqual([]);
  });

  it.each([
    ['my old seamans book', 'seamansBook'],
    ['Panama Seaman’s Book', 'flagSeamansBook'],
    ['Norwegian medical', 'medicalFitness'],
    ['Medical Care certificate', 'medicalCare'],
    ['Certificate of Competency - Chief Mate', 'certificateOfCompetency'],
    ['Liberia CoC endorsement', 'flagEndorsement'],
    ['GMDSS endorsement', 'gmdssOperator'],
    ['Basic Training for Oil and Chemical Tanker Cargo Operations', 'basicOilChemicalTanker'],
    ['Fire-fighting (advanced) refresher', 'advancedFireFighting'],
    ['GWO Basic Safety Training: Sea Survival', 'windIndustryTraining'],
    ['GWO Wind Industry Training - Sea Survival, First Aid', 'windIndustryTraining'],
    ['Basic H2S Training', 'hydrogenSulphideTraining'],
    ['Basic STCW Training', 'basicTraining'],
    ['Basic Refresher Training', 'basicTraining'],
    ['Basic Safety Refresher Training', 'basicTraining'],
    ['中国护照', 'passport'],
  ])('maps %s to %s', (name, expectedId) => {
    expect(findCatalogueEntry(name)?.id).toBe(expectedId);
  });

  it.each([
    '',
    'Certificate',
    'Welding course',
    'Sea kayak award',
    'Basic Rigging Training',
    'Basic Training in Welding',
    'Basic Food Safety Training',
    'Cyber Security Awareness',
    'Mental Health First Aid',
    'Health and Safety Training',
    'Helicopter Fire Fighting',
  ])('returns null for "%s"', (name) => {
    expect(findCatalogueEntry(name)).toBeNull();
  });
});
