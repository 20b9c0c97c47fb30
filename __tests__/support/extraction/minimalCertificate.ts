import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildTextPdf } from './buildPdf';

export const CERTIFICATE_NUMBER = 'COP26479703939';

export function listCertificateLines(number = CERTIFICATE_NUMBER) {
  return [
    'BASIC TRAINING',
    `Certificate No. ${number}`,
    'Issued on 14 March 2024',
    'Valid until 13 March 2029',
  ];
}

export const certificatePdf = buildTextPdf(listCertificateLines());
export const encryptedCertificatePdf = buildTextPdf(listCertificateLines(), { isEncrypted: true });
/** The rendered page of `certificatePdf`. */
export const certificateJpeg = readFileSync(
  path.join(__dirname, '../../fixtures/minimal-certificate.jpg'),
);
