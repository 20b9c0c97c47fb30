import { useMemo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDocuments } from '../../hooks/useDocuments';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { countDaysBetween } from '../../lib/dates/dateArithmetic';
import type { IsoDate } from '../../lib/dates/isoDate';
import {
  expiresBeforeSignOff,
  partitionByExpiry,
  type DocumentFilter,
} from '../../lib/documents/documentLists';
import { findActiveVoyage } from '../../lib/seaService/voyageDates';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { DocumentRow } from '../documents/DocumentRow';

const MAX_EXPIRED_ROW_COUNT = 2;
const MAX_UNEXPIRED_ROW_COUNT = 5;

export function ExpiringNextSection() {
  const { t, formatDate } = useTranslator();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const documents = useDocuments();
  const plannedSignOff = useVaultStore(
    'records',
    (state) => findActiveVoyage(state.voyages, currentDate)?.plannedSignOff ?? null,
  );
  const { expiredDocuments, unexpiredDocuments } = useMemo(
    () => partitionByExpiry(documents, currentDate),
    [documents, currentDate],
  );
  const listedDocuments = [
    ...expiredDocuments.slice(-MAX_EXPIRED_ROW_COUNT),
    ...unexpiredDocuments.slice(0, MAX_UNEXPIRED_ROW_COUNT),
  ];
  const unlistedExpiredCount = expiredDocuments.length - MAX_EXPIRED_ROW_COUNT;
  const unlistedDuringContractCount = unexpiredDocuments
    .slice(MAX_UNEXPIRED_ROW_COUNT)
    .filter(({ expiryDate }) =>
      expiresBeforeSignOff(expiryDate, plannedSignOff, currentDate),
    ).length;

  function openVault(filter: DocumentFilter) {
    navigation.navigate('Tabs', { screen: 'Vault', params: { filter } });
  }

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
        action={{ label: t('common.seeAll'), onPress: () => openVault('all') }}
      />
      {listedDocuments.length === 0 && <AppText color="muted">{t('home.noExpiryDates')}</AppText>}
      <RowGroup>
        {listedDocuments.map((document) => (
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
      {unlistedExpiredCount > 0 && (
        <Banner
          tone="danger"
          message={t('home.moreExpired', { count: unlistedExpiredCount })}
          action={{ label: t('home.review'), onPress: () => openVault('expired') }}
        />
      )}
      {unlistedDuringContractCount > 0 && (
        <Banner
          tone="warning"
          message={t('home.moreDuringContract', { count: unlistedDuringContractCount })}
        />
      )}
      <Button
        label={t('vault.add')}
        icon="add"
        variant="secondary"
        onPress={() => navigation.navigate('Scan')}
      />
    </>
  );
}
