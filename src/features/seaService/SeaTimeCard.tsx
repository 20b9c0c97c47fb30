import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { formatMonthsAndDays } from '../../lib/seaService/seaTime';
import { FigureCard } from '../../ui/FigureCard';
import { FigureText } from '../../ui/FigureText';
import { useSeaTime } from './useSeaTime';

export function SeaTimeCard() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const { totalDays, servedDays } = useSeaTime();
  const caption =
    servedDays < totalDays
      ? t('seaTime.servedSoFar', { days: servedDays })
      : formatMonthsAndDays(totalDays, t);

  return (
    <FigureCard
      title={t('seaTime.title')}
      caption={caption}
      onPress={() => navigation.navigate('Tabs', { screen: 'SeaService' })}
    >
      <FigureText
        variant="smallFigure"
        figure={totalDays}
        text={t('common.days', { count: totalDays })}
      />
    </FigureCard>
  );
}
