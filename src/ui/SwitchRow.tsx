import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import { ListRow, type RowContent } from './ListRow';

interface SwitchRowProps extends RowContent {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the control; the Switch only displays its state. */
export function SwitchRow({ isChecked, onChange, ...content }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isChecked}
            thumbColor={palette.colorScheme === 'dark' ? palette.text : palette.surface}
            trackColor={{ false: palette.tones.neutral.border, true: palette.primary }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
