import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import { TextButton } from '../../ui/TextButton';

interface ChangeAccountButtonProps {
  isDisabled?: boolean;
}

/** Abandons the set-up and returns to Welcome. */
export function ChangeAccountButton({ isDisabled }: ChangeAccountButtonProps) {
  const { t } = useTranslator();
  const [signOut] = useAsyncAction(useAppStore('session', (state) => state.signOut));
  return <TextButton label={t('setup.backToSignIn')} isDisabled={isDisabled} onPress={signOut} />;
}
