import { createContext, useState, type ReactNode, type Dispatch, type SetStateAction } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { SPACING } from '../theme/tokens';
import { ToastMessage } from './ToastMessage';

interface OverlayHostProps {
  children: ReactNode;
}

// Clears the tab bar and a footer button.
const TOAST_BOTTOM_OFFSET = 80;

export const SheetOutletContext = createContext<Dispatch<SetStateAction<ReactNode>> | null>(null);

/**
 * Draws toasts and one sheet above `children`. Sheets are not native modals, because a modal
 * would stay above the lock screen, and iOS cannot present a picker while a modal is closing.
 */
export function OverlayHost({ children }: OverlayHostProps) {
  const insets = useSafeAreaInsets();
  // ToastProvider applies the safe area itself, but only on iOS.
  const toastInsets = Platform.OS === 'ios' ? { top: 0, bottom: 0 } : insets;
  const [sheet, setSheet] = useState<ReactNode>(null);

  return (
    <ToastProvider
      duration={4000}
      offsetTop={toastInsets.top + SPACING.sm}
      offsetBottom={toastInsets.bottom + TOAST_BOTTOM_OFFSET}
      renderToast={({ message, type }) => (
        <ToastMessage message={message as string} isError={type === 'danger'} />
      )}
    >
      <SheetOutletContext value={setSheet}>
        <View aria-hidden={sheet !== null} collapsable={false} style={styles.content}>
          {children}
        </View>
        {sheet}
      </SheetOutletContext>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
