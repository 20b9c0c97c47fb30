import { useEffect, useState } from 'react';

import type { ImageSizes } from '../lib/images/imageSizes';
import { useDocuments } from './useDocuments';
import { useServices } from './useServices';
import { useVaultStore } from './useVaultStore';

/** `imageSizes` is `null` until the first read completes. It is read again after each download. */
export function useImageSizes() {
  const { logger } = useServices();
  const listImageSizes = useVaultStore('images', (state) => state.listImageSizes);
  const downloadCount = useVaultStore('images', (state) => state.downloadCount);
  const documents = useDocuments();
  const [imageSizes, setImageSizes] = useState<ImageSizes | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    listImageSizes().then(setImageSizes, (error: unknown) => {
      logger.logError('Listing the image sizes failed', error);
      setHasFailed(true);
    });
  }, [listImageSizes, logger, hasFailed, downloadCount, documents]);

  return { imageSizes, hasFailed, retryRead: () => setHasFailed(false) };
}
