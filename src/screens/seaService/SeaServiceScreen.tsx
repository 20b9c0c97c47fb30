import { EmptySeaService } from '../../features/seaService/EmptySeaService';
import { useVoyages } from '../../features/seaService/useVoyages';
import { VoyageList } from '../../features/seaService/VoyageList';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function SeaServiceScreen() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const isEmpty = useVoyages().length === 0;
  return (
    <ScreenLayout
      isScrollable={isEmpty}
      footer={
        <Button
          label={t('seaService.buildCv')}
          variant="secondary"
          icon="description"
          onPress={() => navigation.navigate('CvBuilder')}
        />
      }
    >
      {isEmpty ? <EmptySeaService /> : <VoyageList />}
    </ScreenLayout>
  );
}
