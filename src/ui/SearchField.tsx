import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../i18n/TranslatorContext';
import { usePalette } from '../theme/PaletteContext';
import { RADII, SPACING } from '../theme/tokens';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  const { t } = useTranslator();
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <Icon name="search" color="muted" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  input: { flex: 1 },
});
