import { checkReadiness } from '../../../../src/lib/readiness/checkReadiness';
import { READINESS_STATUSES, type ReadinessItem } from '../../../../src/lib/readiness/readiness';
import { describeItem, getItemTitle } from '../../../../src/lib/readiness/readinessText';
import { declineUnclearDate } from './declineQuestion';
import { describePosition } from './describeVoyage';
import { joinSentences, type AnswerContext, type Reply } from './reply';
import { resolveContract } from './resolveContract';

const LISTED_STATUSES = READINESS_STATUSES.filter(
  (status) => status !== 'covered' && status !== 'dismissed',
);

export function answerReadiness(context: AnswerContext): Reply {
  const { vault, currentDate, t, formatDate } = context;
  const resolvedContract = resolveContract(context);
  if (!resolvedContract) return declineUnclearDate(context);

  const { contract, assumptions } = resolvedContract;
  const { verdict, blockingCount, warningCount, items } = checkReadiness(
    vault.documents,
    contract,
    vault,
  );
  const end = formatDate(contract.signOff);
  const summary = t(`readiness.summaries.${verdict}`, {
    date: end,
    count: blockingCount || warningCount,
  });
  const position = describePosition(contract, t);
  const isPositionComplete = contract.rank && contract.vesselType && contract.flag;

  function formatItem(item: ReadinessItem): string {
    const name = getItemTitle(item, contract, t);
    if (item.status === 'missing') return name;
    return t('answers.listItem', {
      name,
      detail: describeItem(item, contract, currentDate, context),
    });
  }

  return [
    `${t(`readiness.verdicts.${verdict}`)}\n${summary}`,
    joinSentences(
      t('answers.readiness.period', { start: formatDate(contract.signOn), end }),
      assumptions,
      position && t('answers.readiness.position', { details: position }),
    ),
    ...LISTED_STATUSES.map((status) => ({
      heading: t(`readiness.statuses.${status}`),
      items: items.filter((item) => item.status === status).map(formatItem),
    })),
    joinSentences(
      !isPositionComplete && t('readiness.incompleteContract'),
      t('readiness.disclaimer'),
    ),
  ];
}
