import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getRankName, joinCaptionParts } from '../../lib/localization/displayNames';
import { calculateContractCountdown } from '../../lib/seaService/contractCountdown';
import { findActiveVoyage, getVoyageStatus } from '../../lib/seaService/voyageDates';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FigureText } from '../../ui/FigureText';
import { ProgressBar } from '../../ui/ProgressBar';
import { SplitRow } from '../../ui/SplitRow';
import { OverdueContractCard } from './OverdueContractCard';

/** Renders nothing unless the active voyage has a planned sign-off. */
export function ContractCountdownCard() {
  const { t, formatDate } = useTranslator();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const voyage = findActiveVoyage(useVoyages(), currentDate);
  const countdown = voyage && calculateContractCountdown(voyage, currentDate);
  if (!voyage || !countdown) return null;

  const { plannedSignOff, remainingDays, elapsedPercent } = countdown;
  if (getVoyageStatus(voyage, currentDate) === 'overdue') {
    return <OverdueContractCard voyage={voyage} plannedSignOff={plannedSignOff} />;
  }
  return (
    <Card onPress={() => navigation.navigate('VoyageForm', { voyageId: voyage.id })}>
      <AppText variant="overline" color="muted">
        {t('contract.title')}
      </AppText>
      <SplitRow>
        <FigureText
          figure={remainingDays}
          text={t('contract.daysLeft', { count: remainingDays })}
        />
        <AppText variant="bodyStrong" color="primary">
          {t('common.percent', { value: elapsedPercent })}
        </AppText>
      </SplitRow>
      <ProgressBar label={t('contract.title')} fraction={elapsedPercent / 100} />
      <SplitRow>
        <AppText variant="caption" color="muted">
          {joinCaptionParts([voyage.vesselName, getRankName(voyage.rank, t)])}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('contract.signOffOn', { date: formatDate(plannedSignOff) })}
        </AppText>
      </SplitRow>
    </Card>
  );
}
