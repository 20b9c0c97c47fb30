import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useProfile } from '../../hooks/useProfile';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { PlannedContract } from '../../lib/profile/profile';
import { getUpcomingContract } from '../../lib/readiness/plannedContract';
import { AppText } from '../../ui/AppText';
import { FigureCard } from '../../ui/FigureCard';
import { FigureText } from '../../ui/FigureText';
import { useReadinessReport } from './useReadinessReport';
import { VERDICT_APPEARANCE } from './verdictAppearance';

interface VerdictTextProps {
  plannedContract: PlannedContract;
}

function VerdictText({ plannedContract }: VerdictTextProps) {
  const { t } = useTranslator();
  const { verdict, blockingCount, warningCount } = useReadinessReport(plannedContract).report;
  const count = blockingCount || warningCount;
  return (
    <FigureText
      variant="smallFigure"
      tone={VERDICT_APPEARANCE[verdict].tone}
      figure={count}
      text={t(`readiness.card.${verdict}`, { count })}
    />
  );
}

export function ReadinessCard() {
  const { t, formatDate } = useTranslator();
  const navigation = useRootNavigation();
  const plannedContract = getUpcomingContract(useProfile(), useCurrentDate());
  return (
    <FigureCard
      title={t('readiness.card.title')}
      caption={plannedContract ? formatDate(plannedContract.signOn) : t('readiness.card.caption')}
      onPress={() => navigation.navigate('Readiness')}
    >
      {plannedContract ? (
        <VerdictText plannedContract={plannedContract} />
      ) : (
        <AppText variant="section" color="primary">
          {t('readiness.card.unplanned')}
        </AppText>
      )}
    </FigureCard>
  );
}
