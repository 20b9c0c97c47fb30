import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useProfile } from '../../hooks/useProfile';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findOverlaps, type Overlap } from '../../lib/seaService/overlaps';
import { selectCurrentRank } from '../../lib/seaService/rankSelection';
import type { Voyage } from '../../lib/seaService/voyage';
import { haveSameDates, sortVoyagesNewestFirst } from '../../lib/seaService/voyageDates';
import {
  findBlockingVoyage,
  toVoyageContent,
  toVoyageFormValues,
  voyageFormSchema,
  type VoyageFormContext,
  type VoyageFormValues,
} from '../../lib/seaService/voyageForm';
import { useToasts } from '../../ui/useToasts';

/** Holds the state of the form that edits `openedVoyage`, or creates a voyage when it is `null`. */
export function useVoyageForm(openedVoyage: Voyage | null) {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const createRecord = useVaultStore('records', (state) => state.createRecord);
  const updateRecord = useVaultStore('records', (state) => state.updateRecord);
  const otherVoyages = useVoyages().filter((voyage) => voyage.id !== openedVoyage?.id);
  const blockingVoyage = findBlockingVoyage(openedVoyage, otherVoyages, currentDate);
  const [overlaps, setOverlaps] = useState<Overlap<Voyage>[]>([]);
  const form = useForm<VoyageFormValues>({
    resolver: yupResolver(voyageFormSchema),
    context: { currentDate, blockingVoyage } satisfies VoyageFormContext,
    defaultValues: toVoyageFormValues(
      openedVoyage ?? { rank: selectCurrentRank(profile, otherVoyages, currentDate) ?? undefined },
    ),
  });

  // react-hook-form revalidates only the changed field, and the end dates' rules read these too.
  const { control, trigger } = form;
  const { isSubmitted } = form.formState;
  const signOn = useWatch({ control, name: 'signOn' });
  useEffect(() => {
    if (isSubmitted) void trigger(['signOff', 'plannedSignOff']);
  }, [signOn, blockingVoyage, isSubmitted, trigger]);

  async function saveValues(values: VoyageFormValues, isOverlapAccepted: boolean) {
    const content = toVoyageContent(values, currentDate);
    const shouldSkipOverlapCheck =
      isOverlapAccepted || (openedVoyage && haveSameDates(openedVoyage, content));
    const unacceptedOverlaps = shouldSkipOverlapCheck
      ? []
      : findOverlaps(content, sortVoyagesNewestFirst(otherVoyages), currentDate);
    setOverlaps(unacceptedOverlaps);
    if (unacceptedOverlaps.length > 0) return;

    if (openedVoyage) await updateRecord('voyage', openedVoyage, content);
    else await createRecord('voyage', content);
    showSuccess(t('voyageForm.saved'));
    navigation.goBack();
  }

  const [submitForm, isSaving] = useAsyncAction(
    ({ isOverlapAccepted }: { isOverlapAccepted: boolean }) =>
      form.handleSubmit((values) => saveValues(values, isOverlapAccepted))(),
    'errors.saveFailed',
  );

  return {
    form,
    blockingVoyage,
    overlaps,
    dismissOverlaps: () => setOverlaps([]),
    submitForm,
    isSaving,
  };
}
