import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function MissingDocumentContent() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  return (
    <ScreenLayout>
      <EmptyContent
        icon="folder-off"
        title={t('documentDetail.missing.title')}
        message={t('documentDetail.missing.message')}
      >
        <Button
          label={t('documentDetail.missing.openVault')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Vault' })}
        />
      </EmptyContent>
    </ScreenLayout>
  );
}
