import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { RecordOfType, RecordType } from '../../lib/records/recordTypes';
import { compareRecordFields, hasDifferentScan } from '../../lib/sync/describeConflict';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ComparedFieldRow } from './ComparedFieldRow';
import { ConflictScanPages } from './ConflictScanPages';

interface ConflictVersionCardProps {
  title: string;
  type: RecordType;
  record: RecordOfType<RecordType>;
  /** `null` when the other version is a delete. */
  otherRecord: RecordOfType<RecordType> | null;
  /** The button that keeps this version. */
  children: ReactNode;
}

export function ConflictVersionCard({
  title,
  type,
  record,
  otherRecord,
  children,
}: ConflictVersionCardProps) {
  const translator = useTranslator();
  const { t, formatDateTime } = translator;
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('conflicts.editedAt', { time: formatDateTime(new Date(record.updatedAt)) })}
        </AppText>
      </View>
      <View style={styles.fields}>
        {compareRecordFields(type, record, otherRecord, translator).map((field, index) => (
          <ComparedFieldRow key={index} {...field} />
        ))}
      </View>
      {'imageIds' in record && hasDifferentScan(record, otherRecord) && (
        <ConflictScanPages document={record} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  fields: { gap: SPACING.xs },
});
