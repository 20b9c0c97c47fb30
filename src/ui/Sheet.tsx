import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { SheetOutletContext } from './OverlayHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useHardwareBackPress } from './useHardwareBackPress';

/**
 * A bottom sheet, open while mounted. Mount one at a time. Its children render in `OverlayHost`,
 * outside the screen's own contexts, and should hold the state of any text input themselves.
 */
export function Sheet(panelProps: SheetPanelProps) {
  const { onClose } = panelProps;
  // `undefined` during set-up and on the lock screen, which are outside the navigator.
  const navigation = useContext(NavigationContext);
  const setSheet = useContext(SheetOutletContext);
  if (!setSheet) throw new Error('Sheet requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    setSheet(<SheetPanel {...panelProps} />);
    return () => setSheet(null);
  }, [setSheet, panelProps]);

  useEffect(() => Keyboard.dismiss(), []);

  // A tapped alert opens another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useHardwareBackPress(onClose);

  return null;
}
