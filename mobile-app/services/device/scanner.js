import { whileAway } from './excursions.js';
import { plainFileAt } from './plainFiles.js';

const JPEG_QUALITY = 90;

/**
 * The system's document camera, which finds each page's edges and straightens it.
 * @typedef {object} Scanner
 * @property {(options: { maxPages: number }) => Promise<PlainFile[]>} scan A picture of each page.
 *   Empty when cancelled. Only Android stops at `maxPages`.
 */
export const scanner = {
  async scan({ maxPages }) {
    const { default: documentScanner } = await import('react-native-document-scanner-plugin');
    const { scannedImages = [] } = await whileAway(() =>
      documentScanner.scanDocument({ croppedImageQuality: JPEG_QUALITY, maxNumDocuments: maxPages }),
    );
    return scannedImages.map((uri) => plainFileAt(uri, { mimeType: 'image/jpeg' }));
  },
};
