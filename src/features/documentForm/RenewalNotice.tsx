import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import type { Renewal } from './useRenewal';

interface RenewalNoticeProps {
  renewal: Renewal;
}

/** Offers the suggested predecessor, or warns of a renewal that does not extend the validity. */
export function RenewalNotice({ renewal }: RenewalNoticeProps) {
  const { t, formatDate } = useTranslator();
  const { predecessor, newExpiryDate, suggestion, setAcceptedId } = renewal;

  if (suggestion) {
    return (
      <RowGroup>
        <SwitchRow
          title={t('documentForm.renewsDocument', {
            name: suggestion.name,
            date: formatDate(suggestion.expiryDate),
          })}
          subtitle={t('documentForm.renewsDocumentHint')}
          isChecked={predecessor === suggestion}
          onChange={(isAccepted) => setAcceptedId(isAccepted ? suggestion.id : null)}
        />
      </RowGroup>
    );
  }

  const oldExpiryDate = predecessor?.expiryDate;
  if (!oldExpiryDate || !newExpiryDate || newExpiryDate > oldExpiryDate) return null;
  return (
    <Banner
      tone="warning"
      icon="warning"
      message={t('documentForm.renewalNotLater', { date: formatDate(oldExpiryDate) })}
    />
  );
}
