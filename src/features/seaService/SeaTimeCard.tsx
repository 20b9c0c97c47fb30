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

  function getCaption() {
    if (totalDays === 0) return t('home.logVoyage');
    if (servedDays < totalDays) return t('seaTime.servedSoFar', { days: servedDays });
    return formatMonthsAndDays(totalDays, t);
  }

  return (
    <FigureCard
      title={t('seaTime.title')}
      caption={getCaption()}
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
