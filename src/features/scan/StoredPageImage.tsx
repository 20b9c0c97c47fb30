import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { JpegImage, type JpegImageProps } from './JpegImage';

interface StoredPageImageProps extends Pick<JpegImageProps, 'contentFit'> {
  /** Must not change while mounted; use it as the `key`. */
  imageId: string;
}

type PageContent = Uint8Array | 'loading' | 'notOnPhone' | 'openFailed';

export function StoredPageImage({ imageId, contentFit }: StoredPageImageProps) {
  const { t } = useTranslator();
  const { logger } = useServices();
  const readImage = useVaultStore('images', (state) => state.readImage);
  const downloadCount = useVaultStore('images', (state) => state.downloadCount);
  const [content, setContent] = useState<PageContent>('loading');
  const isLoaded = typeof content !== 'string';

  useEffect(() => {
    if (isLoaded) return;
    readImage(imageId).then(
      (bytes) => setContent(bytes ?? 'notOnPhone'),
      (error: unknown) => {
        logger.logError(`Reading image ${imageId} failed`, error);
        setContent('openFailed');
      },
    );
  }, [imageId, isLoaded, downloadCount, logger, readImage]);

  if (isLoaded) return <JpegImage bytes={content} contentFit={contentFit} />;
  if (content === 'loading') return <LoadingIndicator />;
  return (
    <View style={styles.placeholder}>
      <Icon name="image-not-supported" color="muted" />
      <AppText variant="caption" color="muted" style={styles.message}>
        {t(`scan.${content}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  message: { textAlign: 'center' },
});
