import { useTranslator } from '../../i18n/TranslatorContext';
import type { IsoDate } from '../../lib/dates/isoDate';
import type { Voyage } from '../../lib/seaService/voyage';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { EndDateButton } from './EndDateButton';

interface OverdueContractCardProps {
  voyage: Voyage;
  plannedSignOff: IsoDate;
}

export function OverdueContractCard({ voyage, plannedSignOff }: OverdueContractCardProps) {
  const { t, formatDate } = useTranslator();
  return (
    <Card>
      <AppText variant="overline" color="muted">
        {t('contract.title')}
      </AppText>
      <AppText role="heading" variant="section" color="warning">
        {t('contract.overdueTitle')}
      </AppText>
      <AppText color="muted">
        {t('contract.overdueMessage', {
          vessel: voyage.vesselName,
          date: formatDate(plannedSignOff),
        })}
      </AppText>
      <Columns>
        <EndDateButton action="signOff" voyage={voyage} />
        <EndDateButton action="extend" voyage={voyage} />
      </Columns>
    </Card>
  );
}
