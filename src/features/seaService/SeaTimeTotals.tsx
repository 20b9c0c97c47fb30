import { useMemo } from 'react';

import { useCountedVoyages } from '../../hooks/useCountedVoyages';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getRankName, joinCaptionParts } from '../../lib/localization/displayNames';
import { calculateSeaTimeBy, formatMonthsAndDays } from '../../lib/seaService/seaTime';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/RowGroup';
import { DayCountBar } from './DayCountBar';

interface SeaTimeTotalsProps {
  groupField: 'rank' | 'vesselType';
}

export function SeaTimeTotals({ groupField }: SeaTimeTotalsProps) {
  const { t } = useTranslator();
  const voyages = useCountedVoyages();
  const currentDate = useCurrentDate();
  const groups = useMemo(
    () =>
      groupField === 'rank'
        ? calculateSeaTimeBy('rank', voyages, currentDate).map((group) => ({
            ...group,
            label: getRankName(group.key, t),
          }))
        : calculateSeaTimeBy('vesselType', voyages, currentDate).map((group) => ({
            ...group,
            label: t(`vesselTypes.${group.key}`),
          })),
    [groupField, voyages, currentDate, t],
  );
  const maxTotalDays = Math.max(1, groups[0]?.totalDays ?? 0);

  return (
    <>
      <RowGroup>
        {groups.map(({ key, label, totalDays, servedDays }) => (
          <DayCountBar
            key={key}
            label={label}
            valueText={t('common.days', { count: totalDays })}
            caption={joinCaptionParts([
              formatMonthsAndDays(totalDays, t),
              servedDays < totalDays && t('seaTime.servedSoFar', { days: servedDays }),
            ])}
            fraction={servedDays / maxTotalDays}
            projectedFraction={totalDays / maxTotalDays}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="muted">
        {t('seaService.countingRule')}
      </AppText>
    </>
  );
}
