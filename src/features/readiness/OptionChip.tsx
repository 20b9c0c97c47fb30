import { useState } from 'react';

import { Chip } from '../../ui/Chip';
import type { Option } from '../forms/OptionList';
import { OptionSheet } from '../forms/OptionSheet';

interface OptionChipProps<Value> {
  title: string;
  /** The chip's label while `value` is `null`. */
  placeholder: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function OptionChip<Value extends string>({
  placeholder,
  onChange,
  ...sheetProps
}: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = sheetProps;
  const label = options.find((option) => option.value === value)?.label ?? value ?? placeholder;

  function selectValue(selectedValue: Value | null) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip label={label} trailingIcon="arrow-drop-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          {...sheetProps}
          onSelect={selectValue}
          onClear={() => selectValue(null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
