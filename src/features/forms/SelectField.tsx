import { useState } from 'react';

import type { FieldMessages } from '../../ui/FieldFrame';
import { PickerField } from '../../ui/PickerField';
import type { Option } from './OptionList';
import { OptionSheet } from './OptionSheet';

export interface ValueFieldProps<Value> extends FieldMessages {
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the field optional: the picker offers to remove the value. */
  onClear?: () => void;
}

interface SelectFieldProps<Value> extends ValueFieldProps<Value> {
  options: readonly Option<Value>[];
  /** When defined, the user may enter a value that is not among `options`. */
  parseTypedValue?: (text: string) => Value;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  onClear,
  parseTypedValue,
  ...messages
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueText = value === null ? null : (selectedOption?.label ?? String(value));

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  function clearValue() {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <>
      <PickerField
        {...messages}
        valueText={valueText}
        icon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={messages.label}
          options={options}
          value={value}
          onSelect={selectValue}
          onSelectTypedText={parseTypedValue && ((text) => selectValue(parseTypedValue(text)))}
          onClear={onClear && clearValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
