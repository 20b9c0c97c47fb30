import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ConcealmentContext } from './ConcealmentContext';

/** Consumes Android's back press, unless `onPress` is `null` or the component is concealed. */
export function useHardwareBackPress(onPress: (() => void) | null): void {
  const isConcealed = useContext(ConcealmentContext);

  useEffect(() => {
    if (Platform.OS !== 'android' || isConcealed || !onPress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isConcealed, onPress]);
}
