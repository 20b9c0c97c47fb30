import { useState } from 'react';

import { LockedFeatureContent } from '../../features/subscription/LockedFeatureContent';
import { useIsRecordCreationLocked } from '../../features/subscription/useIsRecordCreationLocked';
import { VoyageForm } from '../../features/voyageForm/VoyageForm';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function VoyageFormScreen({ route, navigation }: ScreenProps<'VoyageForm'>) {
  const { t } = useTranslator();
  const isCreationLocked = useIsRecordCreationLocked();
  const voyages = useVoyages();
  const voyageId = route.params?.voyageId;
  // The edit derives from the copy that the user opened, even if a sync replaces it meanwhile.
  const [openedVoyage] = useState(() => voyages.find((voyage) => voyage.id === voyageId) ?? null);

  if (voyageId && !openedVoyage) {
    return (
      <ScreenLayout>
        <EmptyContent
          icon="directions-boat"
          title={t('voyageForm.deleted')}
          message={t('voyageForm.missingMessage')}
        >
          <Button label={t('common.close')} onPress={() => navigation.goBack()} />
        </EmptyContent>
      </ScreenLayout>
    );
  }
  if (!openedVoyage && isCreationLocked) {
    return (
      <ScreenLayout>
        <LockedFeatureContent feature="newRecords" />
      </ScreenLayout>
    );
  }
  return <VoyageForm openedVoyage={openedVoyage} />;
}
