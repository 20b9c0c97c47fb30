import sharp from 'sharp';

import { openDemoVault } from '../../../dev/demo/openDemoVault';
import { seedDemoAccount } from '../../../dev/demo/seedDemoAccount';
import { addDaysToDate } from '../../../src/lib/dates/dateArithmetic';
import { toLocalIsoDate } from '../../../src/lib/dates/localDate';
import { getDocumentStatus } from '../../../src/lib/documents/documentStatus';
import { findOverlappingVoyages } from '../../../src/lib/seaService/overlaps';
import { findActiveVoyage } from '../../../src/lib/seaService/voyageDates';
import { deleteServerDocument, listServerDocuments } from '../../support/backend/serverData';
import { createUniqueEmail } from '../../support/backend/testAccount';

describe('seedDemoAccount', () => {
  const email = createUniqueEmail();
  const currentDate = toLocalIsoDate(new Date());
  let restoredVault;
  let documents;
  let voyages;

  beforeAll(async () => {
    await seedDemoAccount(email);
    restoredVault = await openDemoVault(email);
    await restoredVault.syncVault();
    ({ documents, voyages } = restoredVault.records.getState());
  });

  it('creates a document of every status', () => {
    const statuses = new Set(documents.map((document) => getDocumentStatus(document, currentDate)));

    expect(statuses).toEqual(
      new Set(['pendingExtraction', 'valid', 'expiring', 'expired', 'noExpiry']),
    );
  });

  it('links the archived document to its renewal', () => {
    const { id, name } = documents.find((document) => document.archivedAt !== null);

    expect(documents).toContainEqual(expect.objectContaining({ name, predecessorId: id }));
  });

  it('creates an active voyage that ends in 100 days', () => {
    expect(findActiveVoyage(voyages, currentDate).plannedSignOff).toBe(
      addDaysToDate(currentDate, 100),
    );
  });

  it('creates one pair of overlapping voyages', () => {
    expect(findOverlappingVoyages(voyages, currentDate).size).toBe(2);
  });

  it('uploads scans that a second device can decrypt', async () => {
    const imageIds = documents.flatMap((document) => document.imageIds);

    const images = await Promise.all(imageIds.map(restoredVault.images.getState().readImage));

    const imageMetadata = await Promise.all(images.map((bytes) => sharp(bytes).metadata()));
    expect(new Set(imageMetadata.map(({ format }) => format))).toEqual(new Set(['jpeg']));
  });

  it('does not write to a seeded vault', async () => {
    const collectionPath = `users/${restoredVault.uid}/documents`;
    const expectedDocuments = await listServerDocuments(collectionPath);

    await seedDemoAccount(email);

    expect(await listServerDocuments(collectionPath)).toEqual(expectedDocuments);
  });

  it('creates no duplicates when it repeats an interrupted seed', async () => {
    const account = await seedDemoAccount(createUniqueEmail());
    await deleteServerDocument(`users/${account.uid}/vault/profile`);

    await seedDemoAccount(account.email);

    expect(await listServerDocuments(`users/${account.uid}/documents`)).toHaveLength(38);
  });
});
