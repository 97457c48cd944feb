import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { calmName, readReceipt } from '../model/index.js';

// Small print on a long receipt needs more pixels than a photo does.
const LONGEST_SIDE = 2400;

const asReceiptLine = ({ text, box }) => ({ text, box: [box.x, box.y, box.width, box.height] });

/**
 * Reads a picture of a receipt and encrypts it. Every plain copy is deleted, whatever happens.
 * If recognition fails, the picture is still worth keeping, and nothing is found.
 * @returns {Promise<{ media: object, totalMinor: number | null, date: string | null, merchant: string | null }>}
 */
export async function scanReceipt(vault, picture, { device, currency, signal, onProgress }) {
  let upright;
  try {
    upright = await device.imageTools.upright(picture, LONGEST_SIDE).catch((cause) => {
      throw new AppError('spending.receipt.notAPicture', {}, { cause });
    });
    onProgress?.(0.3);
    const { lines } = await device.textRecognition.recognise(upright).catch(() => ({ lines: [] }));
    stopIfCancelled(signal);
    onProgress?.(0.9);
    const found = readReceipt(lines.map(asReceiptLine), { locale: device.locale.tag, currency });
    const media = await vault.media.store(upright, { kind: 'receipt', mimeType: 'image/jpeg' }, { signal });
    return { ...found, merchant: found.merchant && calmName(found.merchant), media };
  } finally {
    await Promise.all([picture.release(), upright?.release()]);
  }
}
