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
  const setSheet = useContext(SheetOutletContext);
  if (!setSheet) throw new Error('Sheet requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    setSheet(<SheetPanel {...panelProps} />);
    return () => setSheet(null);
  }, [setSheet, panelProps]);

  useEffect(() => Keyboard.dismiss(), []);

  useHardwareBackPress(panelProps.onClose);

  return null;
}
