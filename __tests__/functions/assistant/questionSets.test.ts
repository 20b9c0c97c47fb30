import fc from 'fast-check';

import { listTuningSetPaths, readQuestionSet } from '../../../bench/assistant/readQuestionSet';
import { scoreQuestion } from '../../../bench/assistant/scoreQuestion';
import { LANGUAGES } from '../../../src/lib/localization/languages';
import { getReply } from '../../support/assistant/getReply';

const ENTRIES = listTuningSetPaths().flatMap(readQuestionSet);

it.each(LANGUAGES)('answers every tuning question in %s', (language) => {
  const results = ENTRIES.filter((entry) => entry.language === language).map((entry) => ({
    ...entry,
    ...scoreQuestion(entry),
  }));

  expect(results).not.toEqual([]);
  expect(results.filter(({ outcome }) => outcome !== 'correct')).toEqual([]);
});

it('returns complete text for any sequence of words and any follow-up', () => {
  const words = ENTRIES.flatMap(({ questions }) => questions.join(' ').split(' '));
  const questionArbitrary = fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength: 8 })
    .map((selectedWords) => selectedWords.join(' '));

  fc.assert(
    fc.property(questionArbitrary, questionArbitrary, (earlierQuestion, question) => {
      const reply = getReply(question, { earlierQuestions: [earlierQuestion] });
      expect(reply).not.toMatch(/^$|undefined|NaN|\{\{|\[missing|“”/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
