import { useMemo, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { loadMessages } from '../../lib/localization/messages';
import { createRankParser } from '../../lib/seaService/nameParsers';
import { RANK_ALIASES } from '../../lib/seaService/rankAliases';
import { MAX_RANK_LENGTH, RANK_CODES, type Rank } from '../../lib/seaService/ranks';
import { SelectField, type ValueFieldProps } from './SelectField';

export function useRankOptions() {
  const { t } = useTranslator();
  return useMemo(() => {
    const englishNames = loadMessages('en').ranks;
    return RANK_CODES.map((rank) => ({
      value: rank,
      label: t(`ranks.${rank}`),
      // An abbreviation is typed with or without its slash: "2/O" or "2O".
      keywords: [
        englishNames[rank],
        RANK_ALIASES[rank],
        RANK_ALIASES[rank].replace(/\//g, ''),
      ].join(' '),
    }));
  }, [t]);
}

/** Selects a built-in rank, or accepts any other as typed, up to `MAX_RANK_LENGTH` characters. */
export function RankField({ onChange, error, ...fieldProps }: ValueFieldProps<Rank>) {
  const { t, language } = useTranslator();
  const [isTooLong, setIsTooLong] = useState(false);

  function selectRank(rank: Rank) {
    const isWithinLimit = rank.length <= MAX_RANK_LENGTH;
    setIsTooLong(!isWithinLimit);
    if (isWithinLimit) onChange(rank);
  }

  return (
    <SelectField
      {...fieldProps}
      options={useRankOptions()}
      error={isTooLong ? t('validation.tooLong', { max: MAX_RANK_LENGTH }) : error}
      parseTypedValue={(text) => createRankParser(language)(text) ?? text}
      onChange={selectRank}
    />
  );
}
