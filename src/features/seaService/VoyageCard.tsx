import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getCountryName, getRankName, joinCaptionParts } from '../../lib/localization/displayNames';
import { formatDateRange } from '../../lib/localization/formatDateRange';
import { calculateSeaTime } from '../../lib/seaService/seaTime';
import type { VoyageSummary } from '../../lib/seaService/voyage';
import { getVoyageStatus } from '../../lib/seaService/voyageDates';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SplitRow } from '../../ui/SplitRow';
import { StatusPill } from '../../ui/StatusPill';

interface VoyageCardProps {
  voyage: VoyageSummary;
  hasOverlap: boolean;
  /** The saved record that a press opens. An import preview has none. */
  voyageId?: string;
}

const STATUS_TONES = { upcoming: 'primary', onBoard: 'neutral', overdue: 'warning' } as const;

export const VoyageCard = memo(function VoyageCard({
  voyage,
  hasOverlap,
  voyageId,
}: VoyageCardProps) {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const status = getVoyageStatus(voyage, currentDate);
  const { totalDays, servedDays } = calculateSeaTime([voyage], currentDate);

  return (
    <Card
      onPress={voyageId ? () => navigation.navigate('VoyageForm', { voyageId }) : undefined}
      style={styles.card}
    >
      <SplitRow>
        <AppText variant="section" style={styles.vesselName}>
          {voyage.vesselName}
        </AppText>
        <View style={styles.badges}>
          {status !== 'completed' && (
            <StatusPill label={t(`voyageStatus.${status}`)} tone={STATUS_TONES[status]} />
          )}
          {hasOverlap && <StatusPill label={t('voyageStatus.overlap')} tone="warning" />}
        </View>
      </SplitRow>
      <AppText color="muted">
        {joinCaptionParts([
          getRankName(voyage.rank, t),
          t(`vesselTypes.${voyage.vesselType}`),
          voyage.flag && getCountryName(voyage.flag, t),
        ])}
      </AppText>
      <SplitRow>
        <AppText variant="caption" color="muted">
          {formatDateRange(voyage.signOn, voyage.signOff ?? voyage.plannedSignOff, translator)}
        </AppText>
        <AppText variant="label">
          {servedDays > 0 && servedDays < totalDays
            ? t('seaTime.daysOfTotal', { days: servedDays, count: totalDays })
            : t('common.days', { count: totalDays })}
        </AppText>
      </SplitRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  vesselName: { flexShrink: 1 },
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
