import { memo, useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { groupDocumentsByCategory } from '../../lib/documents/documentLists';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { SPACING } from '../../theme/tokens';
import { RowFrame } from '../../ui/RowFrame';
import { CONTENT_CONTAINER_STYLE } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';
import { DocumentRow } from './DocumentRow';

interface DocumentSectionListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  documents: readonly VaultDocument[];
  header: ReactElement;
  emptyContent: ReactElement;
}

interface FramedRowProps {
  document: VaultDocument;
  isFirst: boolean;
  isLast: boolean;
}

const FramedRow = memo(function FramedRow({ document, ...frameProps }: FramedRowProps) {
  return (
    <RowFrame {...frameProps}>
      <DocumentRow document={document} />
    </RowFrame>
  );
});

export function DocumentSectionList({
  documents,
  header,
  emptyContent,
  refreshControl,
}: DocumentSectionListProps) {
  const { t } = useTranslator();
  const sections = useMemo(() => groupDocumentsByCategory(documents), [documents]);
  return (
    <SectionList
      sections={sections}
      keyExtractor={(document) => document.id}
      renderItem={({ item, index, section }) => (
        <FramedRow
          document={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeading}>
          <SectionHeading title={t(`vault.sections.${section.key}`)} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyContent}
      refreshControl={refreshControl}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_CONTAINER_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  sectionHeading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
