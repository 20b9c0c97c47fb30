import type { Route } from 'playwright-core';

import { getBackendPorts } from '../../backend/backendAddresses';
import { DEMO_RECOVERY_CODE } from '../../demo/demoLogin';
import type { Scenario, Step } from '../scenario';
import {
  enterEmail,
  enterSignInCode,
  pressButton,
  restartApp,
  setOnline,
  typeText,
  waitForText,
} from '../steps';

/** The most recent `handleRoute` applies. */
function routeFirestore(handleRoute: (route: Route) => unknown): Step {
  const firestorePort = String(getBackendPorts().firestore);
  return ({ preview }) => preview.page.route(({ port }) => port === firestorePort, handleRoute);
}

const failFirestore = routeFirestore((route) => route.abort());
const suspendFirestore = routeFirestore(() => {});
const resumeFirestore = routeFirestore((route) => route.continue());

/** Starts signed out, with the address of a seeded account. */
// prettier-ignore
export const RESTORE_SCENARIO: Scenario = {
  rows: [
    ['key-lookup-failed', failFirestore, enterEmail, pressButton('signIn.submit'), enterSignInCode, waitForText('setup.lookupFailedTitle')],
    ['key-lookup', suspendFirestore, pressButton('common.retry'), waitForText('setup.lookupTitle')],
    ['record-download-offline', resumeFirestore, restartApp, typeText('recoveryCode.label', DEMO_RECOVERY_CODE), pressButton('common.continue'), pressButton('lock.useBiometrics'), setOnline(false), pressButton('setup.allowAlerts'), waitForText('restore.interrupted')],
    ['record-download', suspendFirestore, setOnline(true), waitForText('restore.downloadMessage')],
  ],
};
