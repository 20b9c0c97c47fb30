import { openDemoVault } from '../../demo/openDemoVault';
import type { Scenario, Step } from '../scenario';
import {
  advanceDays,
  closeSheet,
  openRecord,
  openTab,
  pickCertificate,
  pressBackButton,
  pressButton,
  restartApp,
  setOnline,
  typeText,
  waitForText,
  waitForToastToClose,
} from '../steps';

const VISA_NAME = 'US C1/D Visa';
const LONG_NAME =
  'Certificate of Proficiency in Survival Craft and Rescue Boats other than Fast Rescue Boats (Updating Training), VI/2-1';
const LONG_NUMBER = 'PSCRB20270108MARINA0000123456789ABCDEFGH';
const LONG_VESSEL_NAME =
  'Northstrand Aurora Borealis of the Marshall Islands, formerly Pacific Meridian';

const OPEN_DATA_TRANSFER_STEPS = [
  openTab('tabs.settings'),
  pressButton('screenTitles.dataTransfer'),
];
const DELETE_MEDICAL_STEPS = [
  openTab('tabs.vault'),
  openRecord('MED-48213'),
  pressButton('common.moreActions'),
  pressButton('common.delete'),
  pressButton('common.delete'),
  waitForToastToClose('documentDetail.deleted'),
];

/** Edits the visa on a second device, so that the preview's offline edit becomes a conflict. */
const editVisaRemotely: Step = async ({ email }) => {
  const { records, syncVault } = await openDemoVault(email);
  await syncVault();
  const { documents, updateRecord } = records.getState();
  const visa = documents.find(({ name }) => name === VISA_NAME);
  if (!visa) throw new Error(`The demo vault has no document named ${VISA_NAME}`);
  await updateRecord('document', visa, { number: 'R4471920' });
  await syncVault();
};

/** Firebase Auth keeps its session in the browser's local storage. */
const removeAuthSession: Step = async ({ preview: { page } }) => {
  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    for (const key of authKeys) localStorage.removeItem(key);
  });
  await page.reload();
};

/** Exports the vault, runs `steps`, and then picks the exported file for an import. */
function importExportAfter(...steps: Step[]): Step {
  return async (context) => {
    const { preview, t } = context;
    const [download] = await Promise.all([
      preview.page.waitForEvent('download'),
      pressButton('dataExport.start')(context),
    ]);
    for (const runStep of steps) await runStep(context);
    await preview.pickFiles(t('dataImport.start'), await download.path());
  };
}

/** Makes the next render of Settings throw, because it reads the clock. */
const removeClock: Step = ({ preview }) =>
  preview.page.evaluate('previewDevice.clock.getCurrentTime = undefined');

/** These change the demo account or its device, so they run last. */
// prettier-ignore
export const STATE_SCENARIOS: Scenario[] = [
  {
    rows: [
      ['scan-permission', openTab('tabs.vault'), pressButton('vault.add')],
      ['scan', pressButton('scan.useCamera'), waitForText('scan.framingHint'), pickCertificate, waitForText('common.continue')],
      ['scan-draft-home', restartApp, waitForText('home.unsavedScan')],
      ['offline-scan', pressButton('common.continue'), waitForText('scan.framingHint'), setOnline(false), pressButton('common.continue'), waitForText('extraction.queued.offline')],
      ['offline-assistant', pressBackButton, openTab('tabs.assistant')],
      ['offline-backup', openTab('tabs.settings'), pressButton('screenTitles.backup')],
      ['offline-home', pressBackButton, openTab('tabs.home')],
      ['scan-loading', openTab('tabs.vault'), pressButton('documents.extractionState.queued'), setOnline(true), waitForText('extraction.reading')],
    ],
  },
  {
    rows: [
      ['long-text-form', openRecord(VISA_NAME), setOnline(false), pressButton('common.edit'), typeText('documents.fields.name', LONG_NAME), typeText('documents.fields.number', LONG_NUMBER)],
      ['long-text-document', pressButton('common.save'), waitForText('documentDetail.renew')],
      ['long-text-home', pressBackButton, pressButton('contract.title'), typeText('voyageFields.vesselName', LONG_VESSEL_NAME), pressButton('common.save')],
      ['long-text-sea-service', openTab('tabs.seaService')],
      ['conflict-backup', editVisaRemotely, setOnline(true), openTab('tabs.settings'), pressButton('screenTitles.backup'), waitForText('conflicts.editedTwice')],
      ['conflict-review', pressButton('conflicts.editedTwice')],
    ],
  },
  {
    rows: [
      ['import-preview-sheet', ...OPEN_DATA_TRANSFER_STEPS, importExportAfter(pressBackButton, ...DELETE_MEDICAL_STEPS, ...OPEN_DATA_TRANSFER_STEPS), waitForText('dataImport.previewTitle')],
    ],
  },
  {
    rows: [
      ['sign-in-lost-home', openTab('tabs.home'), removeAuthSession, waitForText('backup.signInLostWarning')],
      ['sign-in-lost-renewal', pressButton('screenTitles.renewSignIn')],
    ],
  },
  {
    rows: [
      ['locked-home', openTab('tabs.home'), advanceDays(15), waitForText('subscription.trialEnded')],
      ['locked-assistant', openTab('tabs.assistant')],
      ['locked-cv-sheet', openTab('tabs.seaService'), pressButton('seaService.buildCv'), pressButton('cv.export')],
      ['locked-scan', closeSheet, pressBackButton, openTab('tabs.vault'), pressButton('vault.add')],
      ['locked-subscription', pressButton('locked.subscribe')],
    ],
  },
  {
    rows: [
      ['crash', openTab('tabs.home'), removeClock, openTab('tabs.settings'), waitForText('errors.crashTitle')],
    ],
  },
];
