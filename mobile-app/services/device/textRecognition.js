// ML Kit leaves the box empty when it cannot place something.
const isPlaced = ({ boundingBox }) => boundingBox.width > 0;

const wordOf = ({ text, boundingBox }) => ({ text, box: boundingBox, confidence: 1 });

/**
 * Reads the text in a picture on the phone itself: Vision on iOS, ML Kit on Android.
 * @typedef {object} TextRecognition
 * @property {(picture: PlainFile, hints?: { layout: 'rows' | 'page' }) => Promise<{ lines: RecognisedLine[] }>} recognise
 *   Takes an upright JPEG or PNG, and leaves it to the caller to release. Text that is set far apart,
 *   such as an item and its price, can come as separate lines. A "page" may have columns and figures,
 *   which the phones' engines work out for themselves.
 *
 * @typedef {{ text: string, box: PixelBox, words: RecognisedWord[] }} RecognisedLine
 * @typedef {{ text: string, box: PixelBox, confidence: number }} RecognisedWord
 *   `confidence` runs from 0 to 1, and is 1 where the engine reports none.
 * @typedef {{ x: number, y: number, width: number, height: number }} PixelBox From the top left.
 */
export const textRecognition = {
  async recognise({ uri }) {
    const { recognizeText } = await import('expo-mlkit-ocr');
    const { blocks } = await recognizeText(uri);
    const lines = blocks.flatMap((block) => block.lines).filter(isPlaced);
    return {
      lines: lines.map(({ text, boundingBox, elements }) => ({
        text,
        box: boundingBox,
        words: elements.filter(isPlaced).map(wordOf),
      })),
    };
  },
};
