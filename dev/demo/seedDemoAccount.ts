import { toLocalIsoDate } from '../../src/lib/dates/localDate';
import { formatRecoveryCode } from '../../src/lib/session/recoveryCode';
import { buildDemoDocuments } from './demoDocuments';
import { DEMO_RECOVERY_CODE } from './demoLogin';
import { buildDemoProfile } from './demoProfile';
import { buildDemoVoyages } from './demoVoyages';
import { drawDemoScan } from './drawDemoScan';
import { openDemoVault } from './openDemoVault';

/** Creates the demo vault for `email`, with dates relative to today. A seeded vault is unchanged. */
export async function seedDemoAccount(email: string) {
  const { uid, records, images, syncVault } = await openDemoVault(email);
  await syncVault();

  // The profile is uploaded last, so its presence on the server marks a complete seed.
  const { profile, importRecords, updateProfile } = records.getState();
  if (profile.baseUpdatedAt === null) {
    const currentDate = toLocalIsoDate(new Date());
    const documents = await buildDemoDocuments(currentDate, async (document) =>
      images.getState().saveImage(await drawDemoScan(document)),
    );
    await importRecords({ documents, voyages: buildDemoVoyages(currentDate), profile: null });
    await syncVault();
    await updateProfile(buildDemoProfile(currentDate));
    await syncVault();
  }
  return { uid, email, recoveryCode: formatRecoveryCode(DEMO_RECOVERY_CODE) };
}
