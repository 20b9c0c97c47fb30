import { useTranslator } from '../../i18n/TranslatorContext';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import type { PromotionProgress, RouteProgress } from '../../lib/seaService/promotion';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { PromotionCard } from './PromotionCard';
import { RequirementBar } from './RequirementBar';

interface PromotionDetailsProps {
  progress: PromotionProgress;
}

interface RouteSectionProps {
  title: string;
  route: RouteProgress;
}

function RouteSection({ title, route }: RouteSectionProps) {
  const { t } = useTranslator();
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {route.conditions.map((condition, index) => (
          <RequirementBar
            key={index}
            label={t(index === 0 ? 'promotion.condition' : 'promotion.partialCondition', {
              count: condition.months,
            })}
            caption={joinCaptionParts(condition.ranks.map((rank) => t(`ranks.${rank}`)))}
            progress={condition}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PromotionDetails({ progress }: PromotionDetailsProps) {
  const { t, formatDate } = useTranslator();
  const { regulation, nearestRoute, otherRoutes } = progress;
  const { remainingDays, projectedDays, requiredDays, completionDate } = nearestRoute;
  const completionKey =
    projectedDays === requiredDays ? 'promotion.reachedOnContract' : 'promotion.reachedIfExtended';
  return (
    <>
      <PromotionCard progress={progress}>
        {remainingDays === 0 ? (
          <AppText variant="bodyStrong" color="success">
            {t('promotion.complete')}
          </AppText>
        ) : (
          <AppText variant="bodyStrong">
            {t('promotion.daysToGo', { count: remainingDays })}
          </AppText>
        )}
        {completionDate && (
          <AppText color="muted">{t(completionKey, { date: formatDate(completionDate) })}</AppText>
        )}
      </PromotionCard>
      <AppText variant="caption" color="muted">
        {regulation ? t('promotion.regulationNote', { regulation }) : t('promotion.companyNote')}
      </AppText>
      <RouteSection title={t('promotion.nearestRoute')} route={nearestRoute} />
      {otherRoutes.map((route, index) => (
        <RouteSection key={index} title={t('promotion.otherRoute')} route={route} />
      ))}
    </>
  );
}
