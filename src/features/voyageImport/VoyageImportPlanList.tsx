import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findOverlappingVoyages } from '../../lib/seaService/overlaps';
import type { VoyageContent } from '../../lib/seaService/voyage';
import type { VoyageCells } from '../../lib/voyageCsv/parseVoyageTable';
import type { VoyageImportPlan } from '../../lib/voyageCsv/planVoyageImport';
import type { RowIssue } from '../../lib/voyageCsv/rowIssue';
import { SPACING } from '../../theme/tokens';
import { CONTENT_CONTAINER_STYLE } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';
import { RowIssueBanner } from './RowIssueBanner';
import { VoyageCard } from '../seaService/VoyageCard';

interface VoyageImportPlanListProps {
  plan: VoyageImportPlan;
  headers: VoyageCells;
  /** Shown above the first section. */
  summary: ReactElement;
}

const SECTION_KEYS = ['rejections', 'warnings', 'voyages'] as const;

export function VoyageImportPlanList({ plan, headers, summary }: VoyageImportPlanListProps) {
  const { t } = useTranslator();
  const currentDate = useCurrentDate();
  const existingVoyages = useVoyages();
  const overlappingVoyages = useMemo(
    () => findOverlappingVoyages([...existingVoyages, ...plan.voyages], currentDate),
    [existingVoyages, plan, currentDate],
  );
  const sections = SECTION_KEYS.map((key) => ({ key, data: plan[key] })).filter(
    ({ data }) => data.length > 0,
  );

  return (
    <SectionList<RowIssue | VoyageContent, { key: (typeof SECTION_KEYS)[number] }>
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={CONTENT_CONTAINER_STYLE}
      ListHeaderComponent={<View style={styles.summary}>{summary}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.item}>
          <SectionHeading title={t(`voyageImport.sections.${section.key}`)} />
        </View>
      )}
      renderItem={({ item, section }) => (
        <View style={styles.item}>
          {'cause' in item ? (
            <RowIssueBanner
              issue={item}
              headers={headers}
              tone={section.key === 'rejections' ? 'danger' : 'warning'}
            />
          ) : (
            <VoyageCard voyage={item} hasOverlap={overlappingVoyages.has(item)} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  item: { paddingTop: SPACING.md },
});
