import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/PaletteContext';
import type { Tone } from '../theme/palettes';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export interface FieldMessages {
  label: string;
  hint?: string;
  /** Highlights the field without preventing submission. */
  warning?: string;
  error?: string;
}

interface FieldFrameProps extends FieldMessages {
  isFocused?: boolean;
  children: ReactNode;
}

function getMessageTone(error: string | undefined, warning: string | undefined): Tone | null {
  if (error) return 'danger';
  return warning ? 'warning' : null;
}

/** The label, border and message around an input. */
export function FieldFrame({ label, hint, warning, error, isFocused, children }: FieldFrameProps) {
  const palette = usePalette();
  const message = error ?? warning ?? hint;
  const messageTone = getMessageTone(error, warning);
  const borderTone = messageTone ?? (isFocused ? 'primary' : null);
  const borderColor = borderTone ? palette.tones[borderTone].foreground : palette.border;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="muted">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          borderTone && styles.highlightedBox,
          { backgroundColor: palette.surface, borderColor },
        ]}
      >
        {children}
      </View>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={messageTone ?? 'muted'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: { borderRadius: RADII.control, borderWidth: 1, padding: 1 },
  highlightedBox: { borderWidth: 2, padding: 0 },
});
