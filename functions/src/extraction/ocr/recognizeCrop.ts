import { decodeCtc, type RecognizedText } from './decodeCtc';
import type { OcrModels } from './ocrModels';
import type { RgbImage } from './rgbImage';
import { splitCrop } from './splitCrop';

export async function recognizeCrop(models: OcrModels, crop: RgbImage): Promise<RecognizedText> {
  const result: RecognizedText = { text: '', characters: [] };
  for (const { image, left } of splitCrop(crop)) {
    const { text, characters } = decodeCtc(await models.runRecognition(image), models.alphabet);
    if (result.text !== '' && text !== '') {
      result.text += ' ';
      result.characters.push({ offset: left / crop.width, probability: 1 });
    }
    result.text += text;
    for (const { offset, probability } of characters) {
      result.characters.push({ offset: (left + offset * image.width) / crop.width, probability });
    }
  }
  return result;
}
