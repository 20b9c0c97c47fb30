import { useProfileUpdate } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { PlannedContract } from '../../lib/profile/profile';
import { MAX_CONTRACT_MONTHS, toReadinessContract } from '../../lib/readiness/plannedContract';
import { AppText } from '../../ui/AppText';
import { ChipGroup } from '../../ui/ChipGroup';
import { Columns } from '../../ui/Columns';
import { useCountryOptions } from '../forms/CountryField';
import { DateField } from '../forms/DateField';
import { useRankOptions } from '../forms/RankField';
import { SelectField } from '../forms/SelectField';
import { useVesselTypeOptions } from '../forms/VesselTypeField';
import { OptionChip } from './OptionChip';

interface PlannedContractFieldsProps {
  plannedContract: PlannedContract;
  isSaved: boolean;
}

/** Saves each change to the profile. */
export function PlannedContractFields({ plannedContract, isSaved }: PlannedContractFieldsProps) {
  const { t, formatDate } = useTranslator();
  const updateProfile = useProfileUpdate();
  const rankOptions = useRankOptions();
  const vesselTypeOptions = useVesselTypeOptions();
  const countryOptions = useCountryOptions();
  const monthOptions = Array.from({ length: MAX_CONTRACT_MONTHS }, (_, index) => ({
    value: index + 1,
    label: t('common.months', { count: index + 1 }),
  }));
  const contract = toReadinessContract(plannedContract);

  function updateContract(changes: Partial<PlannedContract>) {
    updateProfile({ plannedContract: { ...plannedContract, ...changes } });
  }

  return (
    <>
      <Columns>
        <DateField
          label={t('readiness.signOn')}
          hint={isSaved ? undefined : t('readiness.chooseDate')}
          value={contract.signOn}
          onChange={(signOn) => updateContract({ signOn })}
        />
        <SelectField
          label={t('readiness.contractLength')}
          hint={t('contract.signOffOn', { date: formatDate(contract.signOff) })}
          options={monthOptions}
          value={plannedContract.contractMonths}
          onChange={(contractMonths) => updateContract({ contractMonths })}
        />
      </Columns>
      <ChipGroup>
        <OptionChip
          title={t('voyageFields.rank')}
          placeholder={t('readiness.addRank')}
          options={rankOptions}
          value={contract.rank}
          onChange={(rank) => updateContract({ rank })}
        />
        <OptionChip
          title={t('voyageFields.vesselType')}
          placeholder={t('readiness.addVesselType')}
          options={vesselTypeOptions}
          value={contract.vesselType}
          onChange={(vesselType) => updateContract({ vesselType })}
        />
        <OptionChip
          title={t('voyageFields.flag')}
          placeholder={t('readiness.addFlag')}
          options={countryOptions}
          value={contract.flag}
          onChange={(flag) => updateContract({ flag })}
        />
      </ChipGroup>
      {!(contract.rank && contract.vesselType && contract.flag) && (
        <AppText variant="caption" color="muted">
          {t('readiness.incompleteContract')}
        </AppText>
      )}
    </>
  );
}
