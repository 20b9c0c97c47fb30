import { Icon } from './Icon';
import { ListRow, type RowContent } from './ListRow';

interface ChoiceRowProps extends RowContent {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

const INDICATOR_ICONS = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

export function ChoiceRow({ role, isChecked, isDisabled, ...rowProps }: ChoiceRowProps) {
  const indicatorIcon = INDICATOR_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      trailing={<Icon name={indicatorIcon} size={26} color={isChecked ? 'primary' : 'muted'} />}
    />
  );
}
