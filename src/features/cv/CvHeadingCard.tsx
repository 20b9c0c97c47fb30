import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { CvModel } from '../../lib/cv/cvModel';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

interface CvHeadingCardProps {
  model: CvModel;
}

export function CvHeadingCard({ model }: CvHeadingCardProps) {
  const { t } = useTranslator();
  const { heading, subheading, contactLines, availability } = model;
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="muted">
        {t('cv.preview')}
      </AppText>
      <AppText role="heading" variant="smallFigure">
        {heading}
      </AppText>
      {subheading !== null && (
        <AppText variant="section" color="primary">
          {subheading}
        </AppText>
      )}
      {contactLines.length > 0 && <AppText color="muted">{contactLines.join('\n')}</AppText>}
      {availability !== null && <AppText variant="label">{availability}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
