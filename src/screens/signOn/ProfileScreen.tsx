import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { InvalidFormNotice } from '../../features/forms/InvalidFormNotice';
import { UnsavedChangesGuard } from '../../features/forms/UnsavedChangesGuard';
import { CvDetailFields } from '../../features/profile/CvDetailFields';
import { IdentityFields } from '../../features/profile/IdentityFields';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useProfile } from '../../hooks/useProfile';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ProfileFields } from '../../lib/profile/profile';
import { createProfileFormSchema } from '../../lib/profile/profileForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';
import { useToasts } from '../../ui/useToasts';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const updateRecord = useVaultStore('records', (state) => state.updateRecord);
  const [openedProfile] = useState(useProfile());
  const schema = createProfileFormSchema(useCurrentDate());
  const { control, handleSubmit, formState } = useForm<ProfileFields>({
    resolver: yupResolver(schema),
    defaultValues: schema.cast(openedProfile),
  });

  async function saveProfile(fields: ProfileFields) {
    await updateRecord('profile', openedProfile, fields);
    showSuccess(t('profile.saved'));
    navigation.goBack();
  }

  const [submitForm, isSaving] = useAsyncAction(handleSubmit(saveProfile), 'errors.saveFailed');

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && <InvalidFormNotice />}
      <Button label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <AppText color="muted">{t('profile.introduction')}</AppText>
      <IdentityFields control={control} />
      <SectionHeading title={t('profile.cvSection')} />
      <CvDetailFields control={control} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !isSaving} />
    </ScreenLayout>
  );
}
