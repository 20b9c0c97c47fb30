import { printToFileAsync } from 'expo-print';

import {
  PAGE_HEIGHT_POINTS,
  PAGE_MARGIN_POINTS,
  PAGE_WIDTH_POINTS,
} from '../../lib/cv/pageGeometry';
import type { PdfPrinter } from '../interfaces/fileExchange';
import { readAndDeleteFile } from './temporaryFiles';

export const expoPdfPrinter: PdfPrinter = {
  printToPdf: async (html) => {
    const { uri } = await printToFileAsync({
      html,
      width: PAGE_WIDTH_POINTS,
      height: PAGE_HEIGHT_POINTS,
      // iOS only. Android takes the margins from the document's `@page` rule.
      margins: {
        top: PAGE_MARGIN_POINTS,
        right: PAGE_MARGIN_POINTS,
        bottom: PAGE_MARGIN_POINTS,
        left: PAGE_MARGIN_POINTS,
      },
      // Android otherwise scales the text by the system's font size.
      textZoom: 100,
    });
    return readAndDeleteFile(uri);
  },
};
