import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { createZoomController } from './createZoomController';
import { StoredPageImage } from './StoredPageImage';

interface ZoomablePageProps {
  imageId: string;
}

export function ZoomablePage({ imageId }: ZoomablePageProps) {
  const { t } = useTranslator();
  const [{ gesture, transform, measureViewport, toggleZoom }] = useState(createZoomController);
  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={measureViewport} style={styles.viewport}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.content, { transform }]}>
            <StoredPageImage imageId={imageId} contentFit="contain" />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton icon="zoom-in" label={t('scan.toggleZoom')} isFilled onPress={toggleZoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { pointerEvents: 'none' },
  zoomButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
});
