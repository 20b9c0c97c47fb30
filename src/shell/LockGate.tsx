import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { LockScreen } from '../screens/session/LockScreen';
import { usePalette } from '../theme/PaletteContext';
import { HiddenByLockContext } from '../ui/HiddenByLockContext';

interface LockGateProps {
  children: ReactNode;
}

/** Mounts `children` at the first unlock. Later locks only hide them, so a form keeps its text. */
export function LockGate({ children }: LockGateProps) {
  const { canvas } = usePalette();
  const isLocked = useAppStore('lock', (state) => state.isLocked);
  const lockCount = useAppStore('lock', (state) => state.lockCount);
  const isBackground = useAppStore('environment', (state) => state.lifecycleState === 'background');
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useLayoutEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // The first frame after a return from the background is drawn before the lock can engage.
  const isInvisible = isLocked || isBackground;
  return (
    <View style={[styles.fill, { backgroundColor: canvas }]}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.fill, isInvisible && styles.invisible]}
      >
        <HiddenByLockContext value={isLocked}>{hasBeenUnlocked && children}</HiddenByLockContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen key={lockCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would discard the native views, and with them the scroll positions.
  invisible: { opacity: 0, pointerEvents: 'none' },
});
