import { useMemo } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { COUNTRY_CODES, ENGLISH_COUNTRY_NAMES } from '../../lib/localization/countries';
import { SelectField, type ValueFieldProps } from './SelectField';

export function useCountryOptions() {
  const { t, language } = useTranslator();
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return COUNTRY_CODES.map((code) => ({
      value: code,
      label: t(`countries.${code}`),
      keywords: `${code} ${ENGLISH_COUNTRY_NAMES[code]}`,
    })).sort((first, second) => collator.compare(first.label, second.label));
  }, [t, language]);
}

/** Selects an ISO 3166-1 alpha-2 code. */
export function CountryField(fieldProps: ValueFieldProps<string>) {
  return <SelectField {...fieldProps} options={useCountryOptions()} />;
}
