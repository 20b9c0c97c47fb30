import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { PromotionProgress } from '../../lib/seaService/promotion';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FigureText } from '../../ui/FigureText';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { SplitRow } from '../../ui/SplitRow';

interface PromotionCardProps {
  progress: PromotionProgress;
  onPress?: () => void;
  /** Details shown below the bar. */
  children?: ReactNode;
}

export function PromotionCard({ progress, onPress, children }: PromotionCardProps) {
  const { t } = useTranslator();
  const { countedDays, projectedDays, requiredDays } = progress.nearestRoute;
  const title = t('promotion.toward', { rank: t(`ranks.${progress.targetRank}`) });
  return (
    <Card onPress={onPress}>
      <SplitRow>
        <AppText variant="overline" color="muted" style={styles.title}>
          {title}
        </AppText>
        {onPress && <Icon name="chevron-right" color="muted" />}
      </SplitRow>
      <SplitRow>
        <FigureText
          variant="smallFigure"
          figure={countedDays}
          text={t('seaTime.daysOfTotal', { days: countedDays, count: requiredDays })}
        />
        {projectedDays > countedDays && (
          <AppText variant="caption" color="muted">
            {t('promotion.bySignOff', { days: projectedDays })}
          </AppText>
        )}
      </SplitRow>
      <ProgressBar
        label={title}
        fraction={countedDays / requiredDays}
        projectedFraction={projectedDays / requiredDays}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
