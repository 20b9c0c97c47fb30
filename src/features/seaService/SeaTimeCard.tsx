import { StyleSheet } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { formatMonthsAndDays } from '../../lib/seaService/seaTime';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FigureText } from '../../ui/FigureText';
import { useSeaTime } from './useVoyages';

export function SeaTimeCard() {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const { totalDays, servedDays } = useSeaTime();
  return (
    <Card onPress={() => navigation.navigate('Tabs', { screen: 'SeaService' })} style={styles.card}>
      <AppText variant="overline" color="muted">
        {t('seaTime.title')}
      </AppText>
      <FigureText
        variant="smallFigure"
        figure={totalDays}
        text={t('common.days', { count: totalDays })}
      />
      <AppText variant="caption" color="muted">
        {servedDays < totalDays
          ? t('seaTime.servedSoFar', { days: servedDays })
          : formatMonthsAndDays(totalDays, t)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
});
