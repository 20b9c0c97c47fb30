import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

interface DeletionConsequencesProps {
  email: string;
}

export function DeletionConsequences({ email }: DeletionConsequencesProps) {
  const { t } = useTranslator();
  const hasSubscribed = useVaultStore('account', (state) => Boolean(state.account?.subscription));

  return (
    <>
      <Banner
        tone="danger"
        icon="warning"
        title={t('deleteAccount.warningTitle')}
        message={t('deleteAccount.warningMessage')}
      />
      <RowGroup>
        <ListRow
          icon="cloud-off"
          iconTone="danger"
          title={t('deleteAccount.serverTitle')}
          subtitle={email}
        />
        <ListRow
          icon="phonelink-erase"
          iconTone="danger"
          title={t('deleteAccount.phoneTitle')}
          subtitle={t('deleteAccount.phoneDetail')}
        />
        <ListRow
          icon="devices"
          iconTone="neutral"
          title={t('deleteAccount.otherPhonesTitle')}
          subtitle={t('deleteAccount.otherPhonesDetail')}
        />
        {hasSubscribed && (
          <ListRow
            icon="credit-card"
            iconTone="warning"
            title={t('deleteAccount.subscriptionTitle')}
            subtitle={t('deleteAccount.subscriptionDetail')}
          />
        )}
      </RowGroup>
    </>
  );
}
