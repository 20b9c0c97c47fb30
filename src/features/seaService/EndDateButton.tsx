import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { IsoDate } from '../../lib/dates/isoDate';
import { createEndDateChange, type EndDateAction } from '../../lib/seaService/endDateChange';
import type { Voyage } from '../../lib/seaService/voyage';
import { getVoyageEnd } from '../../lib/seaService/voyageDates';
import { Button } from '../../ui/Button';
import { useToasts } from '../../ui/useToasts';
import { DatePickerSheet } from '../forms/DatePickerSheet';

interface EndDateButtonProps {
  action: EndDateAction;
  voyage: Voyage;
  onSaved?: () => void;
}

/** Signs off or extends an active voyage: the date that the user picks is saved immediately. */
export function EndDateButton({ action, voyage, onSaved }: EndDateButtonProps) {
  const { t, formatDate } = useTranslator();
  const { showSuccess } = useToasts();
  const currentDate = useCurrentDate();
  const updateRecord = useVaultStore('records', (state) => state.updateRecord);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const endDate = getVoyageEnd(voyage, currentDate);

  const [saveDate, isSaving] = useAsyncAction(async (date: IsoDate) => {
    setIsPickerOpen(false);
    await updateRecord('voyage', voyage, createEndDateChange(action, voyage, date, currentDate));
    showSuccess(t(`contract.${action}.saved`, { date: formatDate(date) }));
    onSaved?.();
  }, 'errors.saveFailed');

  return (
    <>
      <Button
        label={t(`contract.${action}.button`)}
        variant="secondary"
        icon={action === 'signOff' ? 'logout' : 'update'}
        isBusy={isSaving}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={t(action === 'signOff' ? 'voyageFields.signOff' : 'voyageFields.plannedSignOff')}
          initialDate={action === 'signOff' && endDate < currentDate ? endDate : currentDate}
          onSelect={saveDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
