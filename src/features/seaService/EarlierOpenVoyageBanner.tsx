import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findEarlierOpenVoyage } from '../../lib/seaService/earlierOpenVoyages';
import { Banner } from '../../ui/Banner';
import { EndDateButton } from './EndDateButton';

export function EarlierOpenVoyageBanner() {
  const { t } = useTranslator();
  const voyage = findEarlierOpenVoyage(useVoyages(), useCurrentDate());
  if (!voyage) return null;

  return (
    <Banner tone="warning" message={t('home.stillSignedOn', { vessel: voyage.vesselName })}>
      <EndDateButton action="signOff" voyage={voyage} />
    </Banner>
  );
}
