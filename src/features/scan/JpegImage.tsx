import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { encodePageBase64 } from '../../lib/images/encodePageBase64';
import { usePalette } from '../../theme/PaletteContext';

export interface JpegImageProps {
  bytes: Uint8Array;
  /** `cover` shows the top of the page, where its title is. */
  contentFit: 'cover' | 'contain';
}

/** Fills its parent. The image is decoded from memory and is never written to a cache. */
export function JpegImage({ bytes, contentFit }: JpegImageProps) {
  const { thumbnailTint } = usePalette();
  const source = useMemo(
    () => ({ uri: `data:image/jpeg;base64,${encodePageBase64(bytes)}` }),
    [bytes],
  );
  return (
    <>
      <Image
        source={source}
        cachePolicy="none"
        contentFit={contentFit}
        contentPosition={contentFit === 'cover' ? 'top' : 'center'}
        // A zoomed page needs its full resolution.
        allowDownscaling={contentFit === 'cover'}
        style={StyleSheet.absoluteFill}
      />
      {contentFit === 'cover' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: thumbnailTint }]} />
      )}
    </>
  );
}
