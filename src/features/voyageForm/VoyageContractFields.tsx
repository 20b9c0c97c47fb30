import { useWatch, type Control } from 'react-hook-form';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { VoyageFormValues } from '../../lib/seaService/voyageForm';
import { Columns } from '../../ui/Columns';
import { CountryField } from '../forms/CountryField';
import { DateField } from '../forms/DateField';
import { FormField } from '../forms/FormField';
import { RankField } from '../forms/RankField';
import { VesselTypeField } from '../forms/VesselTypeField';

interface VoyageContractFieldsProps {
  control: Control<VoyageFormValues>;
}

export function VoyageContractFields({ control }: VoyageContractFieldsProps) {
  const { t } = useTranslator();
  const currentDate = useCurrentDate();
  const [signOn, signOff] = useWatch({ control, name: ['signOn', 'signOff'] });
  const isSignOffInFuture = signOff !== null && signOff > currentDate;

  function renderEndDateField(name: 'signOff' | 'plannedSignOff', hint: string | undefined) {
    return (
      <FormField
        control={control}
        name={name}
        render={(field) => (
          <DateField
            {...field}
            label={t(`voyageFields.${name}`)}
            hint={hint}
            initialDate={signOn}
            onClear={() => field.onChange(null)}
          />
        )}
      />
    );
  }

  function getSignOffHint() {
    if (signOff === null) return t('voyageForm.signOffHint');
    return isSignOffInFuture ? t('voyageForm.futureSignOffHint') : undefined;
  }

  // A required field is `undefined` until the user selects a value.
  return (
    <>
      <Columns>
        <FormField
          control={control}
          name="vesselType"
          render={({ value = null, ...field }) => (
            <VesselTypeField {...field} value={value} label={t('voyageFields.vesselType')} />
          )}
        />
        <FormField
          control={control}
          name="flag"
          render={({ value = null, ...field }) => (
            <CountryField {...field} value={value} label={t('voyageFields.flag')} />
          )}
        />
      </Columns>
      <FormField
        control={control}
        name="rank"
        render={({ value = null, ...field }) => (
          <RankField {...field} value={value} label={t('voyageFields.rank')} />
        )}
      />
      <FormField
        control={control}
        name="signOn"
        render={({ value = null, ...field }) => (
          <DateField {...field} value={value} label={t('voyageFields.signOn')} />
        )}
      />
      {renderEndDateField('signOff', getSignOffHint())}
      {signOff === null && renderEndDateField('plannedSignOff', t('voyageForm.plannedSignOffHint'))}
    </>
  );
}
