import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useMemo, useState } from 'react';

import { IncompleteRestoreBanner } from '../../features/backup/IncompleteRestoreBanner';
import { DocumentFilterChips } from '../../features/documents/DocumentFilterChips';
import { DocumentRow } from '../../features/documents/DocumentRow';
import { EmptyVaultContent } from '../../features/documents/EmptyVaultContent';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDocuments } from '../../hooks/useDocuments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useTranslator } from '../../i18n/TranslatorContext';
import {
  groupDocumentsByCategory,
  groupDocumentsByFilter,
  type DocumentFilter,
} from '../../lib/documents/documentLists';
import { searchDocuments } from '../../lib/documents/searchDocuments';
import type { TabParams } from '../../navigation/routeParams';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { IconButton } from '../../ui/IconButton';
import { RowSectionList } from '../../ui/RowSectionList';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SearchField } from '../../ui/SearchField';

export function VaultScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Vault'>) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const refreshControl = useSyncRefreshControl();
  const documents = useDocuments();
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hasDocuments = documents.length > 0;

  function resetCriteria(newFilter: DocumentFilter) {
    setQuery('');
    setFilter(newFilter);
  }

  // A link from another screen replaces the criteria that this tab has retained.
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    resetCriteria(params.filter);
  }

  const documentsByFilter = useMemo(
    () => groupDocumentsByFilter(documents, currentDate),
    [documents, currentDate],
  );
  // Sorting is separate from the search, so that a keystroke takes linear time.
  const sortedSections = useMemo(
    () => groupDocumentsByCategory(documentsByFilter[filter]),
    [documentsByFilter, filter],
  );
  const sections = useMemo(
    () =>
      sortedSections
        .map(({ key, data }) => ({
          key,
          title: t(`vault.sections.${key}`),
          data: searchDocuments(data, deferredQuery),
        }))
        .filter(({ data }) => data.length > 0),
    [sortedSections, deferredQuery, t],
  );

  const header = (
    <>
      <ScreenHeading
        title={t('tabs.vault')}
        subtitle={t('vault.documentCount', { count: documentsByFilter.all.length })}
      >
        {hasDocuments && (
          <IconButton
            icon="share"
            label={t('screenTitles.shareCopies')}
            onPress={() => navigation.navigate('ShareCopies', { documentIds: [] })}
          />
        )}
        <IconButton
          icon="add"
          label={t('vault.add')}
          isFilled
          onPress={() => navigation.navigate('Scan')}
        />
      </ScreenHeading>
      <IncompleteRestoreBanner />
      {hasDocuments && <SearchField label={t('vault.search')} query={query} onChange={setQuery} />}
      {hasDocuments && (
        <DocumentFilterChips
          documentsByFilter={documentsByFilter}
          selectedFilter={filter}
          onSelect={setFilter}
        />
      )}
    </>
  );

  const emptyContent =
    hasDocuments && (filter !== 'all' || deferredQuery !== '') ? (
      <EmptyContent
        icon="search-off"
        title={t('vault.noMatches.title')}
        message={t('vault.noMatches.message')}
      >
        <Button
          label={t('common.seeAll')}
          variant="secondary"
          onPress={() => resetCriteria('all')}
        />
      </EmptyContent>
    ) : (
      <EmptyVaultContent />
    );

  return (
    <ScreenLayout isScrollable={false}>
      <RowSectionList
        sections={sections}
        renderRow={(document) => <DocumentRow document={document} />}
        header={header}
        emptyContent={emptyContent}
        refreshControl={refreshControl}
      />
    </ScreenLayout>
  );
}
