import { useTranslator } from '../../i18n/TranslatorContext';
import { suggestRefresherDate } from '../../lib/catalogue/suggestRefresherDate';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { Columns } from '../../ui/Columns';
import { SwitchRow } from '../../ui/SwitchRow';
import { AlertWindowField } from '../alerts/AlertWindowField';
import { DateField } from '../forms/DateField';
import { useFormField } from '../forms/useFormField';
import { ScanDifferencesBanner } from './ScanDifferencesBanner';
import type { DocumentFormState } from './useDocumentForm';

interface ValidityFieldsProps {
  formState: DocumentFormState;
}

export function ValidityFields({ formState }: ValidityFieldsProps) {
  const { form, values, ambiguousDates, selectedDates, selectDate, getWarning } = formState;
  const { name, issueDate, expiryDate, noExpiry } = values;
  const { t, formatLongDate } = useTranslator();
  const expiryDateField = useFormField({ control: form.control, name: 'expiryDate' });
  const noExpiryField = useFormField({ control: form.control, name: 'noExpiry' });
  const alertWindowField = useFormField({ control: form.control, name: 'alertWindowDays' });
  const refresherDate =
    issueDate && !expiryDate && !noExpiry ? suggestRefresherDate(name, issueDate) : null;

  return (
    <>
      <Columns>
        <DateField
          label={t('documents.fields.issueDate')}
          warning={getWarning('issueDate')}
          value={issueDate}
          onChange={(date) => selectDate('issueDate', date)}
          onClear={() => selectDate('issueDate', null)}
        />
        {!noExpiry && (
          <DateField
            label={t('documents.fields.expiryDate')}
            warning={getWarning('expiryDate')}
            error={expiryDateField.error}
            value={expiryDate}
            onChange={(date) => selectDate('expiryDate', date)}
          />
        )}
      </Columns>
      <ScanDifferencesBanner
        formState={formState}
        fieldNames={['issueDate', 'expiryDate', 'noExpiry']}
      />
      {ambiguousDates.map(({ field, rawText, candidates }) => (
        <Banner
          key={field}
          tone={values[field] === selectedDates[field] ? 'neutral' : 'warning'}
          message={t(`review.ambiguous.${field}`, { text: rawText })}
        >
          <ChipGroup>
            {candidates.map((date) => (
              <Chip
                key={date}
                label={formatLongDate(date)}
                isSelected={date === selectedDates[field] && date === values[field]}
                onPress={() => selectDate(field, date)}
              />
            ))}
          </ChipGroup>
        </Banner>
      ))}
      {refresherDate && (
        <Banner
          tone="primary"
          message={t('review.refresher')}
          action={{
            label: t('review.useDate', { date: formatLongDate(refresherDate) }),
            onPress: () => selectDate('expiryDate', refresherDate),
          }}
        />
      )}
      <SwitchRow
        title={t('documents.fields.noExpiry')}
        warning={getWarning('noExpiry')}
        isChecked={noExpiry}
        onChange={noExpiryField.onChange}
      />
      {!noExpiry && (
        <AlertWindowField
          label={t('documents.fields.alertWindowDays')}
          hint={t('alerts.scheduleHint')}
          value={formState.alertWindowDays}
          onChange={alertWindowField.onChange}
        />
      )}
    </>
  );
}
