import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getConflictTitle } from '../../lib/sync/describeConflict';
import { getLiveRecord, type Conflict } from '../../lib/sync/conflicts';
import { ListRow } from '../../ui/ListRow';

interface ConflictRowProps {
  conflict: Conflict;
}

export function ConflictRow({ conflict }: ConflictRowProps) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="call-split"
      iconTone="warning"
      title={getConflictTitle(conflict, t)}
      subtitle={t(getLiveRecord(conflict) ? 'conflicts.editedTwice' : 'conflicts.editedAndDeleted')}
      onPress={() => navigation.navigate('ConflictReview', { conflictId: conflict.id })}
    />
  );
}
