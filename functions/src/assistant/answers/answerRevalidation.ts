import { calculateRevalidationStatus } from '../../../../src/lib/seaService/revalidation';
import type { AnswerContext, Reply } from './reply';

export function answerRevalidation({ vault, currentDate, t }: AnswerContext): Reply {
  const revalidation = calculateRevalidationStatus(vault.voyages, currentDate);
  const items = (['lastFiveYears', 'lastSixMonths'] as const).map((periodName) => {
    const { servedDays, requiredDays } = revalidation[periodName];
    const detail = t('answers.revalidation.progress', {
      served: servedDays,
      required: requiredDays,
    });
    return t('answers.listItem', { name: t(`revalidation.${periodName}`), detail });
  });
  const heading = t(
    revalidation.isMet ? 'answers.revalidation.met' : 'answers.revalidation.notMet',
  );
  return [{ heading, items }, t('revalidation.note')];
}
