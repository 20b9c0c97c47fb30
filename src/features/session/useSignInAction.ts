import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { TranslationKey } from '../../lib/localization/messages';
import { getSignInErrorKey } from '../../lib/session/getSignInErrorKey';

/** Like `useAsyncAction`, but a failure remains in `errorMessage` until the next attempt. */
export function useSignInAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const { t } = useTranslator();
  const { logger } = useServices();
  const [errorKey, setErrorKey] = useState<TranslationKey | null>(null);

  const [runAction, isRunning] = useAsyncAction(async (...actionArguments: Arguments) => {
    setErrorKey(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      const messageKey = getSignInErrorKey(error);
      if (!messageKey) logger.logError('Sign-in failed', error);
      setErrorKey(messageKey ?? 'errors.generic');
    }
  });

  return { runAction, isRunning, errorMessage: errorKey && t(errorKey) };
}
