import { StyleSheet } from 'react-native';

import type { CvModel } from '../../lib/cv/cvModel';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

interface CvHeadingCardProps {
  model: CvModel;
}

export function CvHeadingCard({ model }: CvHeadingCardProps) {
  const { heading, rankName, contactLines, availability } = model;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="smallFigure">
        {heading}
      </AppText>
      {rankName !== null && (
        <AppText variant="section" color="primary">
          {rankName}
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
