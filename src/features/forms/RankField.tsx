import { useTranslator } from '../../i18n/TranslatorContext';
import { RANK_CODES, type Rank } from '../../lib/seaService/ranks';
import { SelectField, type ValueFieldProps } from './SelectField';

export function useRankOptions() {
  const { t } = useTranslator();
  return RANK_CODES.map((rank) => ({ value: rank, label: t(`ranks.${rank}`) }));
}

/** Selects a built-in rank, or accepts any other as typed. */
export function RankField(fieldProps: ValueFieldProps<Rank>) {
  return (
    <SelectField {...fieldProps} options={useRankOptions()} parseTypedValue={(text) => text} />
  );
}
