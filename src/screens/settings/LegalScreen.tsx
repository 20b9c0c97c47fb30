import { LegalContent } from '../../features/settings/LegalContent';
import type { ScreenProps } from '../../navigation/routeParams';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  return (
    <ScreenLayout>
      <LegalContent page={route.params.page} />
    </ScreenLayout>
  );
}
