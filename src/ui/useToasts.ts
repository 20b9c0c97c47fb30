import { useContext, useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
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
      toast.show(message, { type });
      if (!isConcealedRef.current) AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast(message, 'success'),
      showError: (message) => showToast(message, 'danger'),
    };
  }, [toast]);
}
