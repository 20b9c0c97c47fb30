import { useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { indexVoyagesByVessel, searchVessels } from '../../lib/seaService/searchVessels';
import type { Voyage } from '../../lib/seaService/voyage';
import type { VoyageFormValues } from '../../lib/seaService/voyageForm';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';

interface VesselSuggestionsProps {
  control: Control<VoyageFormValues>;
  /** Receives the latest voyage on the selected vessel. */
  onSelect: (voyage: Voyage) => void;
}

const MAX_SUGGESTION_COUNT = 3;

export function VesselSuggestions({ control, onSelect }: VesselSuggestionsProps) {
  const { t } = useTranslator();
  const voyages = useVoyages();
  const vesselName = useWatch({ control, name: 'vesselName' });
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const voyagesByVessel = useMemo(() => indexVoyagesByVessel(voyages), [voyages]);
  const suggestions = searchVessels(voyagesByVessel, vesselName).slice(0, MAX_SUGGESTION_COUNT);

  function selectVessel(voyage: Voyage) {
    setSelectedName(voyage.vesselName);
    onSelect(voyage);
  }

  if (suggestions.length === 0 || vesselName === selectedName) return null;
  return (
    <Banner tone="neutral" message={t('voyageForm.sailedBefore')}>
      <ChipGroup>
        {suggestions.map((voyage) => (
          <Chip key={voyage.id} label={voyage.vesselName} onPress={() => selectVessel(voyage)} />
        ))}
      </ChipGroup>
    </Banner>
  );
}
