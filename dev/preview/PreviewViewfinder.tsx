import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderProps } from '../../src/services/interfaces/Camera';
import { previewFilePicker } from './previewFilePicker';

/** The shutter asks for an image file. */
export function PreviewViewfinder({ ref, isTorchOn, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({
    capturePage: async () => {
      const [page] = await previewFilePicker.pickImages(1);
      if (!page) throw new Error('No image file was selected for capturePage');
      return page;
    },
  }));

  const backgroundColor = isTorchOn ? '#5c6670' : '#2b3137';
  return <View onLayout={onReady} style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}
