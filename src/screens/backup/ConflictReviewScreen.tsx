import { useState } from 'react';

import { ConflictVersionCard } from '../../features/backup/ConflictVersionCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getLiveRecord, type Conflict } from '../../lib/sync/conflicts';
import type { ScreenProps } from '../../navigation/routeParams';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { EmptyContent } from '../../ui/EmptyContent';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { useToasts } from '../../ui/useToasts';

/** Holds the conflict as the user saw it, because a pull can change it while the sheet is open. */
interface Resolution {
  conflict: Conflict;
  keptCopy: 'current' | 'losing';
}

export function ConflictReviewScreen({ navigation, route }: ScreenProps<'ConflictReview'>) {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const conflicts = useVaultStore('records', (state) => state.conflicts);
  const resolveConflict = useVaultStore('records', (state) => state.resolveConflict);
  const [resolution, setResolution] = useState<Resolution | null>(null);
  const conflict = conflicts.find(({ id }) => id === route.params.conflictId);

  const [saveResolution, isSaving] = useAsyncAction(async (confirmedResolution: Resolution) => {
    await resolveConflict(confirmedResolution.conflict, confirmedResolution.keptCopy);
    showSuccess(t('conflicts.resolved'));
    navigation.goBack();
  }, 'errors.saveFailed');

  if (!conflict) {
    return (
      <ScreenLayout>
        <EmptyContent
          icon="check-circle"
          tone="success"
          title={t('conflicts.resolvedTitle')}
          message={t('conflicts.resolvedMessage')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyContent>
      </ScreenLayout>
    );
  }

  const { type, losingRecord } = conflict;
  const liveRecord = getLiveRecord(conflict);
  const keepCurrentCopy = () => setResolution({ conflict, keptCopy: 'current' });
  // Restoring a deleted record discards nothing, so it needs no confirmation.
  const submitRestore = liveRecord ? setResolution : saveResolution;

  return (
    <ScreenLayout>
      <AppText color="muted">
        {t(liveRecord ? 'conflicts.introduction' : 'conflicts.deletedIntroduction')}
      </AppText>
      {liveRecord && (
        <ConflictVersionCard
          title={t('conflicts.currentVersion')}
          type={type}
          record={liveRecord}
          otherRecord={losingRecord}
        >
          <Button label={t('conflicts.keepCurrent')} onPress={keepCurrentCopy} />
        </ConflictVersionCard>
      )}
      <ConflictVersionCard
        title={t(liveRecord ? 'conflicts.otherVersion' : 'conflicts.editedVersion')}
        type={type}
        record={losingRecord}
        otherRecord={liveRecord}
      >
        <Button
          label={t(liveRecord ? 'conflicts.keepOther' : 'conflicts.restore')}
          variant={liveRecord ? 'secondary' : 'primary'}
          onPress={() => submitRestore({ conflict, keptCopy: 'losing' })}
        />
      </ConflictVersionCard>
      {!liveRecord && (
        <Button label={t('conflicts.keepDeleted')} variant="secondary" onPress={keepCurrentCopy} />
      )}
      {resolution && (
        <ConfirmationSheet
          isDestructive
          title={t('conflicts.confirmTitle')}
          message={t('conflicts.confirmMessage')}
          confirmLabel={t('conflicts.confirm')}
          isBusy={isSaving}
          onConfirm={() => saveResolution(resolution)}
          onCancel={() => setResolution(null)}
        />
      )}
    </ScreenLayout>
  );
}
