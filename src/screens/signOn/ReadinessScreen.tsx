import { useMemo } from 'react';

import { PlannedContractFields } from '../../features/readiness/PlannedContractFields';
import { ReadinessList } from '../../features/readiness/ReadinessList';
import { useReadinessReport } from '../../features/readiness/useReadinessReport';
import { VERDICT_APPEARANCE } from '../../features/readiness/verdictAppearance';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useProfile } from '../../hooks/useProfile';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createDefaultContract, getUpcomingContract } from '../../lib/readiness/plannedContract';
import type { ScreenProps } from '../../navigation/routeParams';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function ReadinessScreen({ navigation }: ScreenProps<'Readiness'>) {
  const { t, formatDate } = useTranslator();
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const voyages = useVoyages();
  const savedContract = getUpcomingContract(profile, currentDate);
  const plannedContract = useMemo(
    () => savedContract ?? createDefaultContract(profile, voyages, currentDate),
    [savedContract, profile, voyages, currentDate],
  );
  const { contract, report } = useReadinessReport(plannedContract);
  const { verdict, blockingCount, warningCount, items } = report;

  function shareRequiredDocuments() {
    const documentIds = items
      .filter(({ requirementId, status }) => requirementId !== null && status !== 'dismissed')
      .flatMap(({ document }) => document?.id ?? []);
    navigation.navigate('ShareCopies', { documentIds });
  }

  const header = (
    <>
      <PlannedContractFields plannedContract={plannedContract} isSaved={savedContract !== null} />
      <Banner
        {...VERDICT_APPEARANCE[verdict]}
        title={t(`readiness.verdicts.${verdict}`)}
        message={t(`readiness.summaries.${verdict}`, {
          count: blockingCount || warningCount,
          date: formatDate(contract.signOff),
        })}
      />
    </>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        <Button
          label={t('screenTitles.shareCopies')}
          icon="share"
          variant="secondary"
          onPress={shareRequiredDocuments}
        />
      }
    >
      <ReadinessList items={items} contract={contract} header={header} />
    </ScreenLayout>
  );
}
