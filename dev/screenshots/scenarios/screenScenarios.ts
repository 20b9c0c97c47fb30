import type { Scenario, Step } from '../scenario';
import {
  closeSheet,
  openRecord,
  openTab,
  pickDate,
  pickTextFile,
  pressBackButton,
  pressButton,
  pressControl,
  typeText,
  waitForText,
} from '../steps';

const VOYAGE_CSV = `Vessel,Rank,Type,Sign on,Sign off
Baltic Trader,Deck Cadet,Bulk,23/04/2015,05/09/2015
Pacific Meridian,Deck Cadet,Container,unknown,01/02/2016`;

const openFirstPage: Step = ({ preview: { page } }) =>
  page
    .getByRole('button')
    .filter({ has: page.locator('img[src^="data:image/jpeg"]') })
    .click();

const openPromotion: Step = (context) =>
  openRecord(context.t('promotion.toward', { rank: context.t('ranks.master') }))(context);

const waitForReply: Step = async ({ preview: { page }, t }) => {
  await page.getByRole('button', { name: t('assistant.clear'), exact: true }).waitFor();
  await page.getByRole('button', { name: t('assistant.send'), exact: true }).waitFor();
};

/** These start on Home in the demo account and change none of its records. */
// prettier-ignore
export const SCREEN_SCENARIOS: Scenario[] = [
  {
    rows: [
      ['home', waitForText('backup.states.complete.title')],
      ['review', pressButton('home.review')],
      ['review-alert-sheet', pressButton('documents.fields.alertWindowDays')],
      ['review-discard-sheet', closeSheet, typeText('documents.fields.number', 'PW-00937'), pressBackButton],
      ['vault', pressButton('unsavedChanges.discard'), openTab('tabs.vault')],
      ['document', openRecord('MED-48213')],
      ['document-page', openFirstPage],
      ['document-menu-sheet', pressBackButton, pressButton('common.moreActions')],
      ['document-delete-sheet', pressButton('common.delete')],
      ['vault-no-matches', closeSheet, pressBackButton, typeText('vault.search', 'zzz')],
    ],
  },
  {
    query: 'camera=denied',
    rows: [
      ['scan-camera-denied', openTab('tabs.vault'), pressButton('vault.add')],
      ['document-form-errors', pressButton('scan.enterByHand'), pressButton('common.save')],
      ['renewal-sheet', typeText('documents.fields.name', 'Seafarer Medical Certificate'), pickDate('documents.fields.expiryDate', '2060-01-01'), pressButton('common.save')],
      ['renewal-scan', closeSheet, pressBackButton, pressButton('unsavedChanges.discard'), openRecord('MED-48213'), pressButton('documentDetail.renew')],
      ['renewal-warning', pressButton('scan.enterByHand'), pickDate('documents.fields.expiryDate', '2020-01-01')],
    ],
  },
  {
    rows: [
      ['sea-service', openTab('tabs.seaService')],
      ['voyage', openRecord('Northstrand Aurora')],
      ['voyage-rank-sheet', pressButton('voyageFields.rank')],
      ['voyage-overlap-sheet', closeSheet, pickDate('voyageFields.signOn', '2015-01-01'), pressButton('common.save')],
      ['sea-service-by-rank', closeSheet, pressBackButton, pressButton('unsavedChanges.discard'), pressControl('radio', 'seaService.views.rank')],
      ['promotion', openPromotion],
      ['voyage-import', pressBackButton, pressButton('common.moreActions'), pressButton('seaService.importCsv')],
      ['voyage-import-error', pickTextFile('voyageImport.chooseFile', 'crew.csv', 'a,b\n1,2')],
      ['voyage-import-preview', pickTextFile('voyageImport.chooseAnotherFile', 'Sea service.csv', VOYAGE_CSV)],
      ['voyage-form-errors', pressBackButton, pressButton('seaService.logVoyage'), pressButton('common.save')],
    ],
  },
  {
    rows: [
      ['readiness', pressButton('readiness.card.title')],
      ['share-copies', pressButton('screenTitles.shareCopies')],
      ['share-copies-incomplete-sheet', pressButton('shareCopies.share')],
      ['cv', closeSheet, pressBackButton, pressBackButton, openTab('tabs.seaService'), pressButton('seaService.buildCv')],
      ['cv-sections-sheet', pressButton('cv.options.sections')],
      ['cv-expired-sheet', closeSheet, pressButton('cv.export')],
      ['profile', closeSheet, pressButton('cv.options.profile')],
    ],
  },
  {
    rows: [
      ['assistant-empty', openTab('tabs.assistant')],
      ['assistant', pressButton('assistant.suggestions.readiness'), waitForReply],
      ['assistant-clear-sheet', pressButton('assistant.clear')],
    ],
  },
  {
    rows: [
      ['settings', openTab('tabs.settings')],
      ['settings-language-sheet', pressButton('languagePicker.title')],
      ['settings-subscription', closeSheet, pressButton('screenTitles.subscription')],
      ['settings-alerts', pressBackButton, pressButton('screenTitles.alertSettings')],
      ['settings-recovery-code-hidden', pressBackButton, pressButton('screenTitles.recoveryCode')],
      ['settings-recovery-code', pressButton('recoveryCode.show')],
      ['settings-backup', pressBackButton, pressButton('screenTitles.backup')],
      ['settings-export', pressBackButton, pressButton('screenTitles.dataTransfer')],
      ['settings-import-error-sheet', pickTextFile('dataImport.start', 'export.zip', 'text')],
      ['settings-delete-account', closeSheet, pressBackButton, pressButton('screenTitles.deleteAccount')],
      ['settings-delete-account-sheet', pressButton('deleteAccount.start')],
      ['settings-about', closeSheet, pressBackButton, pressButton('screenTitles.about')],
      ['settings-terms', pressButton('screenTitles.terms')],
      ['settings-licences', pressBackButton, pressButton('screenTitles.licences')],
    ],
  },
];
