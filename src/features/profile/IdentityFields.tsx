import type { Control } from 'react-hook-form';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { ProfileFields } from '../../lib/profile/profile';
import { CountryField } from '../forms/CountryField';
import { DateField } from '../forms/DateField';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { RankField } from '../forms/RankField';

interface IdentityFieldsProps {
  control: Control<ProfileFields>;
}

const INITIAL_BIRTH_DATE = '1995-01-01';

export function IdentityFields({ control }: IdentityFieldsProps) {
  const { t } = useTranslator();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.fields.displayName')}
        hint={t('profile.hints.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="nationality"
        render={(field) => (
          <CountryField
            {...field}
            label={t('profile.fields.nationality')}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormField
        control={control}
        name="birthDate"
        render={(field) => (
          <DateField
            {...field}
            label={t('profile.fields.birthDate')}
            initialDate={INITIAL_BIRTH_DATE}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormField
        control={control}
        name="currentRank"
        render={(field) => (
          <RankField
            {...field}
            label={t('profile.fields.currentRank')}
            onClear={() => field.onChange(null)}
          />
        )}
      />
    </>
  );
}
