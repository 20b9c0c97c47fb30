import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Alert } from '../../lib/alerts/planAlerts';
import type { Translator } from '../../lib/localization/createTranslator';
import type { LocalNotification } from '../interfaces/LocalNotifications';

/** The id is a hash of the content, so a change of text or time yields a different id. */
export function buildAlertNotification(
  { documentId, documentName, expiryDate, daysBeforeExpiry, fireAt, isLastWithinLimit }: Alert,
  { t, formatDate }: Translator,
): LocalNotification {
  const date = formatDate(expiryDate);
  const expiryText =
    daysBeforeExpiry === 0
      ? t('alerts.expiresToday', { date })
      : t('alerts.expiresInDays', { count: daysBeforeExpiry, date });
  const body = isLastWithinLimit ? `${expiryText}\n${t('alerts.openToContinue')}` : expiryText;
  const content = { documentId, title: documentName, body, fireAt };
  return { id: bytesToHex(sha256(utf8ToBytes(JSON.stringify(content)))), ...content };
}
