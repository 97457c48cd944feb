import { recognizeText } from 'expo-mlkit-ocr';
import { Platform } from 'react-native';
import documentScanner from 'react-native-document-scanner-plugin';

import { excursions } from '../../../mobile-app/services/device/excursions.js';
import { scanner } from '../../../mobile-app/services/device/scanner.js';
import { textRecognition } from '../../../mobile-app/services/device/textRecognition.js';

jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
jest.mock('react-native-document-scanner-plugin', () => ({ __esModule: true, default: { scanDocument: jest.fn() } }));
jest.mock('../../../mobile-app/services/device/plainFiles.js', () => ({
  plainFileAt: (uri, details) => ({ uri, ...details }),
}));

it('gives the lines of every block with their words, less those that have no place', async () => {
  const box = { x: 4, y: 8, width: 90, height: 20 };
  const [placed, unplaced] = [
    { text: 'Total', boundingBox: box },
    { text: '?', boundingBox: {} },
  ];
  recognizeText.mockResolvedValue({
    blocks: [{ lines: [{ ...unplaced, elements: [] }] }, { lines: [{ ...placed, elements: [placed, unplaced] }] }],
  });
  expect(await textRecognition.recognise({ uri: 'file:///cache/page.jpg' })).toEqual({
    lines: [{ text: 'Total', box, words: [{ text: 'Total', box, confidence: 1 }] }],
  });
  expect(recognizeText).toHaveBeenCalledWith('file:///cache/page.jpg');
});

it('scans without bringing up the lock, and gives a file for each page', async () => {
  documentScanner.scanDocument.mockImplementation(async ({ maxNumDocuments }) => {
    expect([maxNumDocuments, excursions.isUnderWay()]).toEqual([5, Platform.OS === 'android']);
    return { status: 'success', scannedImages: ['file:///1.jpg', 'file:///2.jpg'] };
  });
  expect((await scanner.scan({ maxPages: 5 })).map(({ uri }) => uri)).toEqual(['file:///1.jpg', 'file:///2.jpg']);
});

it('gives no pages when the scan is cancelled', async () => {
  documentScanner.scanDocument.mockResolvedValue({ status: 'cancel' });
  expect(await scanner.scan({ maxPages: 5 })).toEqual([]);
});
