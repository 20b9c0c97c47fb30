import { useContext, useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

import { HiddenByLockContext } from './HiddenByLockContext';

interface Toasts {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

export function useToasts(): Toasts {
  const toast = useToast();
  const isHiddenByLock = useContext(HiddenByLockContext);
  // A ref, because an action that began before the lock engaged can finish behind it.
  const isHiddenByLockRef = useRef(isHiddenByLock);
  useEffect(() => {
    isHiddenByLockRef.current = isHiddenByLock;
  }, [isHiddenByLock]);

  return useMemo(() => {
    function showToast(message: string, type: 'success' | 'danger') {
      // Android's keyboard would cover a toast at the bottom.
      toast.show(message, { type, placement: Keyboard.isVisible() ? 'top' : 'bottom' });
      if (!isHiddenByLockRef.current) AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast(message, 'success'),
      showError: (message) => showToast(message, 'danger'),
    };
  }, [toast]);
}
