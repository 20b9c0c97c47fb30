import { useWatch, type Control } from 'react-hook-form';

import { useTranslator } from '../../i18n/TranslatorContext';
import { hasValidImoCheckDigit, parseImoNumber } from '../../lib/seaService/vesselParticulars';
import type { VoyageFormValues } from '../../lib/seaService/voyageForm';
import { Columns } from '../../ui/Columns';
import { SectionHeading } from '../../ui/SectionHeading';
import { FormTextField } from '../forms/FormTextField';

interface VesselParticularsFieldsProps {
  control: Control<VoyageFormValues>;
}

export function VesselParticularsFields({ control }: VesselParticularsFieldsProps) {
  const { t } = useTranslator();
  const imo = parseImoNumber(useWatch({ control, name: 'imo' }) ?? '');
  const hasWrongCheckDigit = imo !== null && !hasValidImoCheckDigit(imo);

  function getFieldProps(name: keyof VoyageFormValues) {
    return {
      control,
      name,
      label: t(`voyageFields.${name}`),
      autoCorrect: false,
      autoComplete: 'off',
    } as const;
  }

  return (
    <>
      <SectionHeading title={t('voyageForm.particulars')} />
      <FormTextField
        {...getFieldProps('imo')}
        inputMode="numeric"
        warning={hasWrongCheckDigit ? t('voyageForm.imoCheckDigit') : undefined}
      />
      <FormTextField {...getFieldProps('company')} autoCapitalize="words" />
      <Columns>
        <FormTextField {...getFieldProps('grossTonnage')} inputMode="numeric" />
        <FormTextField {...getFieldProps('deadweightTonnage')} inputMode="numeric" />
      </Columns>
      <FormTextField {...getFieldProps('engineType')} autoCapitalize="characters" />
      <FormTextField {...getFieldProps('enginePowerKw')} inputMode="numeric" />
    </>
  );
}
