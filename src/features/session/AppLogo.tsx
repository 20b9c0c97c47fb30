import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';

export function AppLogo() {
  const { primary } = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: primary }]}>
      <Icon name="anchor" size={44} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
  },
});
