import { useTranslator } from '../../i18n/TranslatorContext';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { formatDateRange } from '../../lib/localization/formatDateRange';
import type { Overlap } from '../../lib/seaService/overlaps';
import type { Voyage } from '../../lib/seaService/voyage';
import { AppText } from '../../ui/AppText';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

interface OverlapSheetProps {
  overlaps: readonly Overlap<Voyage>[];
  onSave: () => void;
  onEdit: () => void;
}

const MAX_LISTED_OVERLAP_COUNT = 4;

export function OverlapSheet({ overlaps, onSave, onEdit }: OverlapSheetProps) {
  const translator = useTranslator();
  const { t } = translator;
  const unlistedCount = overlaps.length - MAX_LISTED_OVERLAP_COUNT;
  return (
    <ConfirmationSheet
      title={t('voyageForm.overlapTitle')}
      message={t('voyageForm.overlapMessage')}
      confirmLabel={t('voyageForm.saveAnyway')}
      cancelLabel={t('common.edit')}
      onConfirm={onSave}
      onCancel={onEdit}
    >
      <RowGroup>
        {overlaps
          .slice(0, MAX_LISTED_OVERLAP_COUNT)
          .map(({ voyage, startDate, endDate, dayCount }) => (
            <ListRow
              key={voyage.id}
              icon="directions-boat"
              iconTone="warning"
              title={voyage.vesselName}
              subtitle={joinCaptionParts([
                t('voyageForm.sharedDays', { count: dayCount }),
                formatDateRange(startDate, endDate, translator),
              ])}
            />
          ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText color="muted">{t('voyageForm.moreOverlaps', { count: unlistedCount })}</AppText>
      )}
    </ConfirmationSheet>
  );
}
