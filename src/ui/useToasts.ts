import { useContext, useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

import { ConcealmentContext } from './ConcealmentContext';

interface Toasts {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

export function useToasts(): Toasts {
  const toast = useToast();
  const isConcealed = useContext(ConcealmentContext);
  // A ref, because an action that began before the lock engaged can finish behind it.
  const isConcealedRef = useRef(isConcealed);
  useEffect(() => {
    isConcealedRef.current = isConcealed;
  }, [isConcealed]);

  return useMemo(() => {
    function showToast(message: string, type: 'success' | 'danger') {
      // Android's keyboard would cover a toast at the bottom.
      toast.show(message, { type, placement: Keyboard.isVisible() ? 'top' : 'bottom' });
      if (!isConcealedRef.current) AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast(message, 'success'),
      showError: (message) => showToast(message, 'danger'),
    };
  }, [toast]);
}
