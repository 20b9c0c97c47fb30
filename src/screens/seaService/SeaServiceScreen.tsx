import { EmptySeaService } from '../../features/seaService/EmptySeaService';
import { VoyageList } from '../../features/seaService/VoyageList';
import { useVoyages } from '../../hooks/useVoyages';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function SeaServiceScreen() {
  const isEmpty = useVoyages().length === 0;
  return (
    <ScreenLayout isScrollable={isEmpty}>
      {isEmpty ? <EmptySeaService /> : <VoyageList />}
    </ScreenLayout>
  );
}
