import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import type { ReadinessContract, ReadinessItem } from '../../lib/readiness/readiness';
import { describeItem, getItemTitle } from '../../lib/readiness/readinessText';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { CATEGORY_ICONS } from '../documents/categoryIcons';
import { useReadinessItemNavigation } from './useReadinessItemNavigation';
import { useRequirementOverrides } from './useRequirementOverrides';

interface ReadinessRowProps {
  item: ReadinessItem<VaultDocument>;
  contract: ReadinessContract;
  onOpenMenu: (item: ReadinessItem<VaultDocument>) => void;
}

export const ReadinessRow = memo(function ReadinessRow({
  item,
  contract,
  onOpenMenu,
}: ReadinessRowProps) {
  const translator = useTranslator();
  const { t } = translator;
  const currentDate = useCurrentDate();
  const openItem = useReadinessItemNavigation();
  const { restoreItem } = useRequirementOverrides(item.id);
  const title = getItemTitle(item, contract, t);
  const isUnreviewed = item.status === 'unreviewed';
  const isDismissed = item.status === 'dismissed';

  return (
    <View style={[styles.row, !isUnreviewed && styles.rowWithButton]}>
      <View style={styles.content}>
        <ListRow
          icon={item.document ? CATEGORY_ICONS[item.document.category] : 'add-a-photo'}
          iconTone={isDismissed ? 'neutral' : 'primary'}
          title={title}
          subtitle={describeItem(item, contract, currentDate, translator)}
          trailing={isUnreviewed ? undefined : null}
          onPress={() => openItem(item)}
        />
      </View>
      {isDismissed && (
        <IconButton
          icon="undo"
          label={t('readiness.actions.restore', { name: title })}
          onPress={restoreItem}
        />
      )}
      {!isDismissed && !isUnreviewed && (
        <IconButton
          icon="more-vert"
          label={t('readiness.actions.more', { name: title })}
          onPress={() => onOpenMenu(item)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The button's touch target extends into the card's padding.
  rowWithButton: { marginRight: -SPACING.sm },
  content: { flex: 1 },
});
