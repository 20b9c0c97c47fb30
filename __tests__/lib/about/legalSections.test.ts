import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LEGAL_SECTION_KEYS } from '../../../src/lib/about/legalSections';
import { createTranslator } from '../../../src/lib/localization/createTranslator';

describe('LEGAL_SECTION_KEYS', () => {
  it.each([
    ['privacy', 'privacy-policy.md'],
    ['terms', 'terms.md'],
  ])('gives the %s page the text of docs/release/%s', (page, fileName) => {
    const { t } = createTranslator('en');
    const sections = LEGAL_SECTION_KEYS[page].map(
      (key) => `## ${t(`${key}.title`)}\n\n${t(`${key}.text`)}\n`,
    );

    const markdown = readFileSync(path.join(__dirname, '../../../docs/release', fileName), 'utf8');

    expect(markdown.slice(markdown.indexOf('## '))).toBe(sections.join('\n'));
  });
});
