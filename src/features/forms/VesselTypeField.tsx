import { useTranslator } from '../../i18n/TranslatorContext';
import { VESSEL_TYPES, type VesselType } from '../../lib/seaService/voyage';
import { SelectField, type ValueFieldProps } from './SelectField';

export function useVesselTypeOptions() {
  const { t } = useTranslator();
  return VESSEL_TYPES.map((vesselType) => ({
    value: vesselType,
    label: t(`vesselTypes.${vesselType}`),
  }));
}

export function VesselTypeField(fieldProps: ValueFieldProps<VesselType>) {
  return <SelectField {...fieldProps} options={useVesselTypeOptions()} />;
}
