import { useContext, useEffect, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { SheetOutletContext } from './OverlayHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet, open while mounted. Mount one at a time. Its children render in `OverlayHost`,
 * outside the screen's own contexts, and should hold the state of any text input themselves.
 */
export function Sheet(panelProps: SheetPanelProps) {
  const { onClose } = panelProps;
  const setSheet = useContext(SheetOutletContext);
  if (!setSheet) throw new Error('Sheet requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    setSheet(<SheetPanel {...panelProps} />);
    return () => setSheet(null);
  }, [setSheet, panelProps]);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return null;
}
