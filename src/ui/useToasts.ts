import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

interface Toasts {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

export function useToasts(): Toasts {
  const toast = useToast();
  return useMemo(() => {
    function showToast(message: string, type: 'success' | 'danger') {
      toast.show(message, { type });
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast(message, 'success'),
      showError: (message) => showToast(message, 'danger'),
    };
  }, [toast]);
}
