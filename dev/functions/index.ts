// Functions that back the fakes. They run only in the emulator and are never deployed.
export { accessFakeMedia } from './accessFakeMedia';
export { recordFakePurchase } from './recordFakePurchase';
