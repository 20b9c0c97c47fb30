import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useCountedVoyages } from '../../hooks/useCountedVoyages';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findOverlappingVoyages } from '../../lib/seaService/overlaps';
import { sortVoyagesNewestFirst } from '../../lib/seaService/voyageDates';
import type { Voyage } from '../../lib/seaService/voyage';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { CONTENT_CONTAINER_STYLE } from '../../ui/ScreenLayout';
import { PromotionLink } from '../promotion/PromotionLink';
import { CvLink } from './CvLink';
import { SeaServiceHeading } from './SeaServiceHeading';
import { SeaTimeTotals } from './SeaTimeTotals';
import { VoyageCard } from './VoyageCard';

const VIEWS = ['voyages', 'rank', 'vesselType'] as const;

export function VoyageList() {
  const { t } = useTranslator();
  const voyages = useCountedVoyages();
  const currentDate = useCurrentDate();
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlatList<Voyage>>(null);
  useScrollToTop(listRef);
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('voyages');
  const sortedVoyages = useMemo(() => sortVoyagesNewestFirst(voyages), [voyages]);
  const overlappingVoyages = useMemo(
    () => findOverlappingVoyages(voyages, currentDate),
    [voyages, currentDate],
  );

  const header = (
    <View style={styles.header}>
      <SeaServiceHeading />
      <PromotionLink />
      <CvLink />
      <ChipGroup>
        {VIEWS.map((view) => (
          <Chip
            key={view}
            label={t(`seaService.views.${view}`)}
            isSelected={view === selectedView}
            onPress={() => setSelectedView(view)}
          />
        ))}
      </ChipGroup>
      {selectedView !== 'voyages' && <SeaTimeTotals groupField={selectedView} />}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={selectedView === 'voyages' ? sortedVoyages : []}
      keyExtractor={(voyage) => voyage.id}
      contentContainerStyle={CONTENT_CONTAINER_STYLE}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <VoyageCard voyage={item} voyageId={item.id} hasOverlap={overlappingVoyages.has(item)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  item: { paddingTop: SPACING.md },
});
