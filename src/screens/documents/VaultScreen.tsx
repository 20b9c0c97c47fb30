import { useDeferredValue, useMemo, useState } from 'react';

import { DocumentFilterChips } from '../../features/documents/DocumentFilterChips';
import { DocumentSectionList } from '../../features/documents/DocumentSectionList';
import { EmptyVaultContent } from '../../features/documents/EmptyVaultContent';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { groupDocumentsByFilter, type DocumentFilter } from '../../lib/documents/documentLists';
import { searchDocuments } from '../../lib/documents/searchDocuments';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SearchField } from '../../ui/SearchField';

export function VaultScreen() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const refreshControl = useSyncRefreshControl();
  const documents = useVaultStore('records', (state) => state.documents);
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const hasDocuments = documents.length > 0;

  const documentsByFilter = useMemo(
    () => groupDocumentsByFilter(documents, currentDate),
    [documents, currentDate],
  );
  const matchingDocuments = useMemo(
    () => searchDocuments(documentsByFilter[filter], deferredQuery),
    [documentsByFilter, filter, deferredQuery],
  );

  function clearCriteria() {
    setQuery('');
    setFilter('all');
  }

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
        <Button label={t('common.seeAll')} variant="secondary" onPress={clearCriteria} />
      </EmptyContent>
    ) : (
      <EmptyVaultContent />
    );

  return (
    <ScreenLayout isScrollable={false}>
      <DocumentSectionList
        documents={matchingDocuments}
        header={header}
        emptyContent={emptyContent}
        refreshControl={refreshControl}
      />
    </ScreenLayout>
  );
}
