import { useRef, useState } from 'react';

import { useTranslator } from '../i18n/TranslatorContext';
import { getErrorMessageKey } from '../lib/localization/getErrorMessageKey';
import type { TranslationKey } from '../lib/localization/messages';
import { useToasts } from '../ui/useToasts';
import { useServices } from './useServices';

/**
 * Adapts `action` to an event handler and returns `[runAction, isRunning]`. A call made while the
 * action is running is ignored. A rejection shows a toast: the error's own message if it has one,
 * otherwise `failureMessageKey`.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessageKey: TranslationKey = 'errors.generic',
): [runAction: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const { t } = useTranslator();
  const { logger } = useServices();
  const { showError } = useToasts();
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the state update renders.
  const isRunningRef = useRef(false);

  function reportFailure(error: unknown) {
    const messageKey = getErrorMessageKey(error);
    if (!messageKey) logger.logError('User action failed', error);
    showError(t(messageKey ?? failureMessageKey));
  }

  function runAction(...actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch(reportFailure)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
