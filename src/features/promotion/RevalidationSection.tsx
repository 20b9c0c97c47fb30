import { useMemo } from 'react';

import { useCountedVoyages } from '../../hooks/useCountedVoyages';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useTranslator } from '../../i18n/TranslatorContext';
import { calculateRevalidationStatus } from '../../lib/seaService/revalidation';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { RequirementBar } from './RequirementBar';

export function RevalidationSection() {
  const { t } = useTranslator();
  const voyages = useCountedVoyages();
  const currentDate = useCurrentDate();
  const { isMet, lastFiveYears, lastSixMonths } = useMemo(
    () => calculateRevalidationStatus(voyages, currentDate),
    [voyages, currentDate],
  );
  return (
    <>
      <SectionHeading title={t('revalidation.title')} />
      <RowGroup>
        <ListRow
          title={t(isMet ? 'revalidation.met' : 'revalidation.notMet')}
          icon={isMet ? 'check-circle' : 'hourglass-top'}
          iconTone={isMet ? 'success' : 'warning'}
        />
        <RequirementBar label={t('revalidation.lastFiveYears')} progress={lastFiveYears} />
        <RequirementBar label={t('revalidation.lastSixMonths')} progress={lastSixMonths} />
      </RowGroup>
      <AppText variant="caption" color="muted">
        {t('revalidation.note')}
      </AppText>
    </>
  );
}
