import { useMemo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { countDaysBetween } from '../../lib/dates/dateArithmetic';
import type { IsoDate } from '../../lib/dates/isoDate';
import { expiresBeforeSignOff, listDocumentsByExpiry } from '../../lib/documents/documentLists';
import { findActiveVoyage } from '../../lib/seaService/voyageDates';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { DocumentRow } from '../documents/DocumentRow';

const MAX_ROW_COUNT = 5;

export function ExpiringNextSection() {
  const { t, formatDate } = useTranslator();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const documents = useVaultStore('records', (state) => state.documents);
  const plannedSignOff = useVaultStore(
    'records',
    (state) => findActiveVoyage(state.voyages, currentDate)?.plannedSignOff ?? null,
  );
  const expiringDocuments = useMemo(() => listDocumentsByExpiry(documents), [documents]);
  const unlistedExpiryCount = expiringDocuments
    .slice(MAX_ROW_COUNT)
    .filter(({ expiryDate }) =>
      expiresBeforeSignOff(expiryDate, plannedSignOff, currentDate),
    ).length;

  function describeExpiry(expiryDate: IsoDate, alertWindowDays: number): string {
    const date = formatDate(expiryDate);
    const count = countDaysBetween(currentDate, expiryDate);
    if (count < 0) return t('home.expiredOn', { date });
    if (count === 0) return t('documents.expiresToday');
    return t(count <= alertWindowDays ? 'home.expiresInDays' : 'home.expiresOn', { count, date });
  }

  return (
    <>
      <SectionHeading
        title={t('home.expiringNext')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Vault' }),
        }}
      />
      {expiringDocuments.length === 0 && <AppText color="muted">{t('home.noExpiryDates')}</AppText>}
      <RowGroup>
        {expiringDocuments.slice(0, MAX_ROW_COUNT).map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            subtitle={describeExpiry(document.expiryDate, document.alertWindowDays)}
            warning={
              expiresBeforeSignOff(document.expiryDate, plannedSignOff, currentDate)
                ? t('home.duringContract')
                : undefined
            }
          />
        ))}
      </RowGroup>
      {unlistedExpiryCount > 0 && (
        <Banner
          tone="warning"
          message={t('home.moreDuringContract', { count: unlistedExpiryCount })}
        />
      )}
    </>
  );
}
