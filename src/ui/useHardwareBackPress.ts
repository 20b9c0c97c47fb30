import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { HiddenByLockContext } from './HiddenByLockContext';

/** Consumes Android's back press, unless `onPress` is `null` or the lock hides the component. */
export function useHardwareBackPress(onPress: (() => void) | null): void {
  const isEnabled = !useContext(HiddenByLockContext) && onPress !== null;
  // The latest subscription receives the press first, so a re-render must not subscribe again.
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
