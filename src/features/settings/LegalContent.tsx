import { useTranslator } from '../../i18n/TranslatorContext';
import type { RootStackParams } from '../../navigation/routeParams';
import { AppText } from '../../ui/AppText';

export function LegalContent({ page }: RootStackParams['Legal']) {
  const { t } = useTranslator();
  return <AppText>{t(page === 'privacy' ? 'welcome.privacyDetail' : 'welcome.trial')}</AppText>;
}
