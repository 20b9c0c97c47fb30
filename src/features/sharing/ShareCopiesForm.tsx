import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { groupDocumentsByCategory } from '../../lib/documents/documentLists';
import { searchDocuments } from '../../lib/documents/searchDocuments';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import type { ImageSizes } from '../../lib/images/imageSizes';
import { AppText } from '../../ui/AppText';
import { RowSectionList } from '../../ui/RowSectionList';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SearchField } from '../../ui/SearchField';
import { SplitRow } from '../../ui/SplitRow';
import { TextButton } from '../../ui/TextButton';
import { CopyChoiceRow } from './CopyChoiceRow';
import { ShareCopiesFooter } from './ShareCopiesFooter';

interface ShareCopiesFormProps {
  documents: readonly VaultDocument[];
  initialDocumentIds: ReadonlySet<string>;
  imageSizes: ImageSizes;
}

export function ShareCopiesForm({
  documents,
  initialDocumentIds,
  imageSizes,
}: ShareCopiesFormProps) {
  const { t } = useTranslator();
  const [selectedIds, setSelectedIds] = useState(initialDocumentIds);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const selectedDocuments = useMemo(
    () => documents.filter(({ id }) => selectedIds.has(id)),
    [documents, selectedIds],
  );
  const matchingDocuments = useMemo(
    () => searchDocuments(documents, deferredQuery),
    [documents, deferredQuery],
  );
  // The initial selection is listed first, so that it is visible without scrolling.
  const sections = useMemo(() => {
    const initialDocuments = matchingDocuments.filter(({ id }) => initialDocumentIds.has(id));
    const otherDocuments = matchingDocuments.filter(({ id }) => !initialDocumentIds.has(id));
    return [
      {
        key: 'initial',
        title: t('shareCopies.initialSelection'),
        data: groupDocumentsByCategory(initialDocuments).flatMap(({ data }) => data),
      },
      ...groupDocumentsByCategory(otherDocuments).map((section) => ({
        ...section,
        title: t(`vault.sections.${section.key}`),
      })),
    ].filter(({ data }) => data.length > 0);
  }, [matchingDocuments, initialDocumentIds, t]);
  const areAllSelected = matchingDocuments.every(({ id }) => selectedIds.has(id));

  const updateSelection = useCallback(
    (changedDocuments: readonly VaultDocument[], isSelected: boolean) => {
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        for (const { id } of changedDocuments) {
          if (isSelected) nextIds.add(id);
          else nextIds.delete(id);
        }
        return nextIds;
      });
    },
    [],
  );

  const header = (
    <>
      <AppText color="muted">{t('shareCopies.introduction')}</AppText>
      <SearchField label={t('vault.search')} query={query} onChange={setQuery} />
      <SplitRow>
        <AppText variant="label" color="muted">
          {t('shareCopies.selectedCount', { count: selectedDocuments.length })}
        </AppText>
        <TextButton
          label={t(areAllSelected ? 'shareCopies.selectNone' : 'shareCopies.selectAll')}
          isDisabled={matchingDocuments.length === 0}
          onPress={() => updateSelection(matchingDocuments, !areAllSelected)}
        />
      </SplitRow>
    </>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      footer={<ShareCopiesFooter selectedDocuments={selectedDocuments} imageSizes={imageSizes} />}
    >
      <RowSectionList
        sections={sections}
        renderRow={(document) => (
          <CopyChoiceRow
            document={document}
            imageSizes={imageSizes}
            isSelected={selectedIds.has(document.id)}
            onChange={updateSelection}
          />
        )}
        header={header}
        emptyContent={<AppText color="muted">{t('common.noMatches')}</AppText>}
      />
    </ScreenLayout>
  );
}
