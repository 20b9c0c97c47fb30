import { EmptySeaServiceContent } from '../../features/seaService/EmptySeaServiceContent';
import { VoyageList } from '../../features/seaService/VoyageList';
import { useVoyages } from '../../hooks/useVoyages';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function SeaServiceScreen() {
  const isEmpty = useVoyages().length === 0;
  return (
    <ScreenLayout isScrollable={isEmpty}>
      {isEmpty ? <EmptySeaServiceContent /> : <VoyageList />}
    </ScreenLayout>
  );
}
