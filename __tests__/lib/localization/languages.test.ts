import { selectLanguage } from '../../../src/lib/localization/languages';

it.each([
  [['vi-VN'], 'vi'],
  [['zh-Hans-CN'], 'zh'],
  [['uk_UA'], 'uk'],
  [['tl-PH'], 'fil'],
  [['de-DE', 'ro-RO', 'en-GB'], 'ro'],
  [['fi-FI'], 'en'],
  [[], 'en'],
])('maps the language tags %j to %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
