import { useState, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import {
  READINESS_STATUSES,
  type ReadinessContract,
  type ReadinessItem,
} from '../../lib/readiness/readiness';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RowSectionList, type RowSection } from '../../ui/RowSectionList';
import { ReadinessItemSheet } from './ReadinessItemSheet';
import { ReadinessRow } from './ReadinessRow';

type Item = ReadinessItem<VaultDocument>;
type Row = Item | { id: 'coveredSummary'; coveredCount: number };

interface ReadinessListProps {
  items: readonly Item[];
  contract: ReadinessContract;
  header: ReactElement;
}

export function ReadinessList({ items, contract, header }: ReadinessListProps) {
  const { t } = useTranslator();
  const [isCoveredExpanded, setIsCoveredExpanded] = useState(false);
  const [menuItem, setMenuItem] = useState<Item | null>(null);

  const sections = READINESS_STATUSES.flatMap((status): RowSection<Row>[] => {
    const statusItems = items.filter((item) => item.status === status);
    if (statusItems.length === 0) return [];
    const section = { key: status, title: t(`readiness.statuses.${status}`), data: statusItems };
    if (status !== 'covered') return [section];
    const summaryRow: Row = { id: 'coveredSummary', coveredCount: statusItems.length };
    return [{ ...section, data: isCoveredExpanded ? [summaryRow, ...statusItems] : [summaryRow] }];
  });

  function renderRow(row: Row) {
    if ('status' in row) {
      return <ReadinessRow item={row} contract={contract} onOpenMenu={setMenuItem} />;
    }
    return (
      <ListRow
        icon="check-circle"
        iconTone="success"
        title={t('readiness.coveredCount', { count: row.coveredCount })}
        subtitle={t('readiness.coveredCaption')}
        aria-expanded={isCoveredExpanded}
        trailing={<Icon name={isCoveredExpanded ? 'expand-less' : 'expand-more'} color="muted" />}
        onPress={() => setIsCoveredExpanded(!isCoveredExpanded)}
      />
    );
  }

  return (
    <>
      <RowSectionList
        sections={sections}
        renderRow={renderRow}
        header={header}
        footer={
          <AppText variant="caption" color="muted">
            {t('readiness.disclaimer')}
          </AppText>
        }
      />
      {menuItem && (
        <ReadinessItemSheet item={menuItem} contract={contract} onClose={() => setMenuItem(null)} />
      )}
    </>
  );
}
