import sharp from 'sharp';

import type { DocumentFields } from '../../src/lib/documents/documentFields';
import { createFormatters } from '../../src/lib/localization/createFormatters';
import { DEMO_DISPLAY_NAME } from './demoProfile';

function createFieldMarkup([label, value]: [string, string | null], rowIndex: number): string {
  return `
    <g transform="translate(150 ${760 + rowIndex * 120})" font-size="34">
      <text fill="#52606d">${label}</text>
      <text x="380" font-weight="bold">${value}</text>
      <path d="M0 30h940" stroke="#c9c2ae" stroke-width="2"/>
    </g>`;
}

/** Renders `document` as a one-page JPEG certificate. Its text must not contain XML markup. */
export async function drawDemoScan(document: DocumentFields): Promise<Uint8Array> {
  const { formatDate } = createFormatters('en');
  const valuesByLabel = {
    'Name of holder': DEMO_DISPLAY_NAME,
    'Document No.': document.number,
    'Date of issue': document.issueDate && formatDate(document.issueDate),
    'Date of expiry': document.expiryDate ? formatDate(document.expiryDate) : 'Unlimited',
  };
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1240" height="1754" font-family="sans-serif" fill="#1f2933">
      <rect width="1240" height="1754" fill="#faf6ea"/>
      <g fill="none" stroke="#1c4966">
        <rect x="50" y="50" width="1140" height="1654" stroke-width="10"/>
        <rect x="72" y="72" width="1096" height="1610" stroke-width="2"/>
        <circle cx="620" cy="470" r="18" stroke-width="9"/>
        <path d="M620 488v132M580 520h80M545 565q15 55 75 55t75-55" stroke-width="9" stroke-linecap="round"/>
      </g>
      <g text-anchor="middle">
        <text x="620" y="190" font-size="36">${document.issuer}</text>
        <text x="620" y="300" font-size="44" font-weight="bold" fill="#1c4966">${document.name}</text>
      </g>
      ${Object.entries(valuesByLabel).map(createFieldMarkup).join('')}
      <path d="M170 1480q50-130 70-40t60-20t50 10t130-30" fill="none" stroke="#27408b" stroke-width="4"/>
      <text x="150" y="1550" font-size="28" fill="#52606d">Authorised signature</text>
      <g transform="translate(920 1440) rotate(-14)">
        <circle r="135" fill="none" stroke="#a23b4a" stroke-width="7"/>
        <text y="13" text-anchor="middle" font-size="38" font-weight="bold" fill="#a23b4a">SPECIMEN</text>
      </g>
    </svg>`;
  return new Uint8Array(await sharp(Buffer.from(svg)).jpeg({ quality: 75 }).toBuffer());
}
