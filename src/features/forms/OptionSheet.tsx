import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { OptionList, SearchableOptionList, type OptionListProps } from './OptionList';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
  /** When defined, a selected value can be removed. */
  onClear?: () => void;
}

const MAX_UNSEARCHABLE_OPTION_COUNT = 12;

export function OptionSheet<Value>({
  title,
  onClose,
  onClear,
  ...listProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslator();
  const isSearchable = listProps.options.length > MAX_UNSEARCHABLE_OPTION_COUNT;
  return (
    <Sheet title={title} onClose={onClose} isFullHeight={isSearchable}>
      {isSearchable ? (
        <SearchableOptionList {...listProps} />
      ) : (
        <View>
          <OptionList {...listProps} />
        </View>
      )}
      {onClear && listProps.value !== null && (
        <Button label={t('common.clear')} variant="secondary" onPress={onClear} />
      )}
    </Sheet>
  );
}
