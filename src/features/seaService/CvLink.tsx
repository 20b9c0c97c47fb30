import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

export function CvLink() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="description"
        title={t('seaService.buildCv')}
        onPress={() => navigation.navigate('CvBuilder')}
      />
    </RowGroup>
  );
}
