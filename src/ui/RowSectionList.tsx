import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';
import { RowFrame } from './RowFrame';
import { CONTENT_CONTAINER_STYLE } from './ScreenLayout';
import { SectionHeading } from './SectionHeading';

export interface RowSection<Item> {
  key: string;
  title: string;
  data: readonly Item[];
}

interface RowSectionListProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  sections: readonly RowSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
  footer?: ReactElement;
  emptyContent?: ReactElement;
}

/** A virtualised list of titled cards. It fills a `ScreenLayout` that is not scrollable. */
export function RowSectionList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
  footer,
  emptyContent,
  refreshControl,
}: RowSectionListProps<Item>) {
  const listRef = useRef<SectionList<Item, RowSection<Item>>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList<Item, RowSection<Item>>
      ref={listRef}
      sections={sections}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index, section }) => (
        <RowFrame isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </RowFrame>
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeading}>
          <SectionHeading title={section.title} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyContent}
      refreshControl={refreshControl}
      initialNumToRender={24}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_CONTAINER_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  footer: { paddingTop: SPACING.md },
  sectionHeading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
