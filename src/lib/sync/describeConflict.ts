import isDeepEqual from 'fast-deep-equal';

import { getDocumentTitle } from '../documents/getDocumentTitle';
import type { Translate, Translator } from '../localization/createTranslator';
import { describeRecordFields } from '../records/describeRecordFields';
import { getContent, pickChangedFields } from '../records/recordContent';
import type { AnyRecord, RecordOfType, RecordType } from '../records/recordTypes';
import type { Conflict } from './conflicts';

export interface ComparedField {
  label: string;
  value: string;
  isDifferent: boolean;
}

export function getConflictTitle(conflict: Conflict, t: Translate): string {
  switch (conflict.type) {
    case 'document':
      return getDocumentTitle(conflict.losingRecord, t);
    case 'voyage':
      return conflict.losingRecord.vesselName;
    case 'profile':
      return t('screenTitles.profile');
  }
}

/**
 * Lists the fields of `record` that have a value or differ from `otherRecord`. One last item stands
 * for the differing fields that have no label, such as settings or fields of a newer client.
 */
export function compareRecordFields(
  type: RecordType,
  record: RecordOfType<RecordType>,
  otherRecord: RecordOfType<RecordType> | null,
  translator: Translator,
): ComparedField[] {
  const { t } = translator;
  const differingNames = otherRecord
    ? Object.keys(pickChangedFields(otherRecord, getContent(record)))
    : [];
  const fields = describeRecordFields(type, record, translator);
  const comparedFields = fields
    .filter(({ name, value }) => value !== null || differingNames.includes(name))
    .map(({ name, label, value }) => ({
      label,
      value: value ?? t('conflicts.notSet'),
      isDifferent: differingNames.includes(name),
    }));

  if (differingNames.some((name) => !fields.some((field) => field.name === name))) {
    comparedFields.push({
      label: t('conflicts.otherDetails'),
      value: t('conflicts.notShown'),
      isDifferent: true,
    });
  }
  return comparedFields;
}

export function hasDifferentScan(record: AnyRecord, otherRecord: AnyRecord | null): boolean {
  return !isDeepEqual(record.imageIds, otherRecord?.imageIds);
}
