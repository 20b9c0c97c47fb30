import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Voyage } from '../../lib/seaService/voyage';
import { isVoyageActive } from '../../lib/seaService/voyageDates';
import { SECOND_ACTIVE_VOYAGE_MESSAGE, toVesselFormValues } from '../../lib/seaService/voyageForm';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { TextButton } from '../../ui/TextButton';
import { useToasts } from '../../ui/useToasts';
import { FormTextField } from '../forms/FormTextField';
import { InvalidFormNotice } from '../forms/InvalidFormNotice';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';
import { EndDateButton } from '../seaService/EndDateButton';
import { OverlapSheet } from './OverlapSheet';
import { useVoyageForm } from './useVoyageForm';
import { VesselParticularsFields } from './VesselParticularsFields';
import { VesselSuggestions } from './VesselSuggestions';
import { VoyageContractFields } from './VoyageContractFields';

interface VoyageFormProps {
  /** `null` creates a voyage. */
  openedVoyage: Voyage | null;
}

export function VoyageForm({ openedVoyage }: VoyageFormProps) {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const deleteRecord = useVaultStore('records', (state) => state.deleteRecord);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { form, blockingVoyage, overlaps, dismissOverlaps, submitForm, isSaving } =
    useVoyageForm(openedVoyage);
  const { control } = form;
  const { isDirty, errors } = form.formState;

  const [deleteVoyage, isDeleting] = useAsyncAction(async (voyage: Voyage) => {
    setIsConfirmingDeletion(false);
    await deleteRecord('voyage', voyage);
    showSuccess(t('voyageForm.deleted'));
    navigation.goBack();
  });

  function copyVesselParticulars(voyage: Voyage) {
    form.reset({ ...form.getValues(), ...toVesselFormValues(voyage) }, { keepDefaultValues: true });
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <InvalidFormNotice />}
      {openedVoyage && isVoyageActive(openedVoyage, currentDate) && !isDirty && (
        <EndDateButton action="signOff" voyage={openedVoyage} onSaved={() => navigation.goBack()} />
      )}
      <Button
        label={t('common.save')}
        isBusy={isSaving}
        isDisabled={isDeleting}
        onPress={() => submitForm({ isOverlapAccepted: false })}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <FormTextField
        control={control}
        name="vesselName"
        label={t('voyageFields.vesselName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {!openedVoyage && <VesselSuggestions control={control} onSelect={copyVesselParticulars} />}
      <VoyageContractFields control={control} />
      {blockingVoyage && errors.signOff?.message === SECOND_ACTIVE_VOYAGE_MESSAGE && (
        <Banner
          tone="warning"
          message={t('voyageForm.stillOnBoard', { vessel: blockingVoyage.vesselName })}
        >
          <EndDateButton action="signOff" voyage={blockingVoyage} />
        </Banner>
      )}
      <VesselParticularsFields control={control} />
      {openedVoyage && (
        <TextButton
          label={t('voyageForm.delete')}
          tone="danger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {openedVoyage && isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('voyageForm.deleteTitle')}
          message={t('voyageForm.deleteMessage', { vessel: openedVoyage.vesselName })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteVoyage(openedVoyage)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      {overlaps.length > 0 && (
        <OverlapSheet
          overlaps={overlaps}
          onSave={() => submitForm({ isOverlapAccepted: true })}
          onEdit={dismissOverlaps}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSaving && !isDeleting} />
    </ScreenLayout>
  );
}
