export { deleteAccount } from './account/deleteAccount';
export { getAccount } from './account/getAccount';
export { askAssistant } from './assistant/askAssistant';
export { extractDocument } from './extraction/extractDocument';
export { purgeExpiredData } from './purge/purgeExpiredData';
export { requestSignInCode } from './signIn/requestSignInCode';
export { verifySignInCode } from './signIn/verifySignInCode';
