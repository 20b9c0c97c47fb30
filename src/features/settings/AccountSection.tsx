import { useState } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <SectionHeading title={t('settings.sections.account')} />
      <RowGroup>
        <ListRow
          icon="logout"
          title={t('signOut.action')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="delete-forever"
          iconTone="danger"
          title={t('screenTitles.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
