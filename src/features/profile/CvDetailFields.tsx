import type { Control } from 'react-hook-form';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { ProfileFields } from '../../lib/profile/profile';
import { DateField } from '../forms/DateField';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { RankField } from '../forms/RankField';

interface CvDetailFieldsProps {
  control: Control<ProfileFields>;
}

const FREE_TEXT_FIELDS = ['spokenLanguages', 'education', 'nextOfKin'] as const;

export function CvDetailFields({ control }: CvDetailFieldsProps) {
  const { t } = useTranslator();
  return (
    <>
      <FormField
        control={control}
        name="desiredRank"
        render={(field) => (
          <RankField
            {...field}
            label={t('profile.fields.desiredRank')}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormField
        control={control}
        name="availabilityDate"
        render={(field) => (
          <DateField
            {...field}
            label={t('profile.fields.availabilityDate')}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('profile.fields.phoneNumber')}
        hint={t('profile.hints.phoneNumber')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="contactEmail"
        label={t('profile.fields.contactEmail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('profile.fields.address')}
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
      />
      <FormTextField
        control={control}
        name="nearestAirport"
        label={t('profile.fields.nearestAirport')}
        autoComplete="off"
        autoCapitalize="words"
      />
      {FREE_TEXT_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`profile.fields.${name}`)}
          hint={t(`profile.hints.${name}`)}
          autoComplete="off"
          multiline
        />
      ))}
    </>
  );
}
