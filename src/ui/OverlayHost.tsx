import { createContext, useState, type ReactNode, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
// Pinned to 3.3.1, because 3.4.0 renders React Native's deprecated SafeAreaView.
import { ToastProvider } from 'react-native-toast-notifications';

import { SPACING } from '../theme/tokens';
import { ToastMessage } from './ToastMessage';

interface OverlayHostProps {
  children: ReactNode;
}

// Exceeds the height of a footer button, and of the tab bar with a two-line Burmese label.
const TOAST_BOTTOM_OFFSET = 96;

export const SheetOutletContext = createContext<Dispatch<SetStateAction<ReactNode>> | null>(null);

/**
 * Draws toasts and one sheet above `children`. Sheets are not native modals, because a modal
 * would stay above the lock screen, and iOS cannot present a picker while a modal is closing.
 */
export function OverlayHost({ children }: OverlayHostProps) {
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState<ReactNode>(null);

  return (
    <ToastProvider
      duration={4000}
      offsetTop={insets.top + SPACING.sm}
      offsetBottom={insets.bottom + TOAST_BOTTOM_OFFSET}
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
