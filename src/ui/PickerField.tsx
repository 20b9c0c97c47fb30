import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldFrame, type FieldMessages } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldMessages {
  valueText: string | null;
  icon: IconName;
  onPress: () => void;
  /** When defined, a button that removes the value replaces `icon`. */
  onClear?: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({ valueText, icon, onPress, onClear, ...messages }: PickerFieldProps) {
  const { t } = useTranslator();
  const displayedText = valueText ?? t('common.select');
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <FieldFrame {...messages}>
      <View style={styles.row}>
        <Touchable
          aria-label={messages.label}
          aria-valuetext={displayedText}
          onPress={onPress}
          style={[styles.button, isClearable && styles.clearableButton]}
        >
          <AppText
            variant="input"
            color={valueText === null ? 'muted' : 'text'}
            style={styles.value}
          >
            {displayedText}
          </AppText>
          {!isClearable && <Icon name={icon} color="muted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            label={t('common.clearField', { field: messages.label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  clearableButton: { paddingRight: 0 },
  value: { flex: 1 },
});
