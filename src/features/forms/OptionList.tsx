import { useState } from 'react';
import { FlatList } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { normalizeForSearch } from '../../lib/text/normalizeText';
import { AppText } from '../../ui/AppText';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Further text that the search matches. */
  keywords?: string;
}

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** When defined, the search text is offered as a value of its own. */
  onSelectTypedText?: (text: string) => void;
}

function renderOption<Value>(option: Option<Value>, { value, onSelect }: OptionListProps<Value>) {
  return (
    <ChoiceRow
      key={String(option.value)}
      role="radio"
      title={option.label}
      subtitle={option.description}
      isChecked={option.value === value}
      onPress={() => onSelect(option.value)}
    />
  );
}

export function OptionList<Value>(listProps: OptionListProps<Value>) {
  return listProps.options.map((option) => renderOption(option, listProps));
}

export function SearchableOptionList<Value>(listProps: OptionListProps<Value>) {
  const { options, onSelectTypedText } = listProps;
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const typedText = query.trim();
  const normalizedQuery = normalizeForSearch(typedText);
  const matchingOptions = options.filter(({ label, description, keywords }) =>
    normalizeForSearch([label, description, keywords].join(' ')).includes(normalizedQuery),
  );

  return (
    <>
      <SearchField label={t('common.search')} query={query} onChange={setQuery} />
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item, listProps)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText color="muted">{t('common.noMatches')}</AppText>}
        ListFooterComponent={
          onSelectTypedText && typedText !== '' ? (
            <ListRow
              icon="add"
              title={t('common.useTypedValue', { value: typedText })}
              trailing={null}
              onPress={() => onSelectTypedText(typedText)}
            />
          ) : null
        }
      />
    </>
  );
}
