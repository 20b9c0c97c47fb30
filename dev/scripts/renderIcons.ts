// Renders the PNG files in assets/ from anchor.svg. Usage: npx tsx dev/scripts/renderIcons.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { PALETTES } from '../../src/theme/palettes';
import { REPOSITORY_DIRECTORY } from '../backend/directories';

interface IconLayout {
  sidePixels: number;
  /** The anchor's height as a fraction of the side. */
  anchorScale: number;
  anchorColor?: string;
  backgroundColor?: string;
  cornerRadiusPercent?: number;
}

const ASSET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets');
const { primary, onPrimary } = PALETTES.dark;

const LAYOUTS_BY_FILE_NAME: Record<string, IconLayout> = {
  'icon.png': { sidePixels: 1024, anchorScale: 0.62, backgroundColor: primary },
  // A launcher's mask may remove everything outside the central 61% circle.
  'adaptive-icon.png': { sidePixels: 1024, anchorScale: 0.42 },
  // Android uses only the alpha channel of a notification icon.
  'notification-icon.png': { sidePixels: 96, anchorScale: 0.88, anchorColor: '#ffffff' },
  'splash-icon.png': {
    sidePixels: 512,
    anchorScale: 0.58,
    backgroundColor: primary,
    cornerRadiusPercent: 26,
  },
};

function composeSvg(anchorSvg: string, layout: IconLayout): string {
  const { sidePixels, anchorScale, anchorColor = onPrimary } = layout;
  const { backgroundColor = 'none', cornerRadiusPercent = 0 } = layout;
  const offset = (sidePixels * (1 - anchorScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}">
    <rect width="100%" height="100%" rx="${cornerRadiusPercent}%" fill="${backgroundColor}" />
    <g color="${anchorColor}" transform="translate(${offset} ${offset}) scale(${anchorScale})">
      ${anchorSvg}
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const anchorSvg = await readFile(path.join(ASSET_DIRECTORY, 'anchor.svg'), 'utf8');
  for (const [fileName, layout] of Object.entries(LAYOUTS_BY_FILE_NAME)) {
    await sharp(Buffer.from(composeSvg(anchorSvg, layout))).toFile(
      path.join(ASSET_DIRECTORY, fileName),
    );
  }
}

void renderIcons();
