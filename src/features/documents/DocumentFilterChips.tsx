import { ScrollView, StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { DOCUMENT_FILTERS, type DocumentFilter } from '../../lib/documents/documentLists';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';

interface DocumentFilterChipsProps {
  documentsByFilter: Record<DocumentFilter, readonly VaultDocument[]>;
  selectedFilter: DocumentFilter;
  onSelect: (filter: DocumentFilter) => void;
}

export function DocumentFilterChips({
  documentsByFilter,
  selectedFilter,
  onSelect,
}: DocumentFilterChipsProps) {
  const { t } = useTranslator();
  const filters = DOCUMENT_FILTERS.filter(
    (filter) =>
      filter === 'all' || filter === selectedFilter || documentsByFilter[filter].length > 0,
  );

  function getLabel(filter: DocumentFilter): string {
    if (filter === 'all') return t('vault.all');
    const total = documentsByFilter[filter].length;
    return t('vault.filter', { status: t(`documents.status.${filter}`), total });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={getLabel(filter)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
