import { useTranslator } from '../../i18n/TranslatorContext';
import type { AmbiguousDate, DateOrder } from '../../lib/voyageCsv/dateCells';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';

interface DateOrderQuestionProps {
  ambiguousDate: AmbiguousDate;
  dateOrder: DateOrder | null;
  onSelect: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguousDate, dateOrder, onSelect }: DateOrderQuestionProps) {
  const { t, formatLongDate } = useTranslator();
  return (
    <Banner
      tone={dateOrder ? 'neutral' : 'warning'}
      title={t('voyageImport.dateOrderQuestion', { text: ambiguousDate.text })}
      message={t('voyageImport.dateOrderScope')}
    >
      <ChipGroup>
        {ambiguousDate.candidates.map(({ order, date }) => (
          <Chip
            key={order}
            label={formatLongDate(date)}
            isSelected={order === dateOrder}
            onPress={() => onSelect(order)}
          />
        ))}
      </ChipGroup>
    </Banner>
  );
}
