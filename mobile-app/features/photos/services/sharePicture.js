import { plainCopyOf } from '../../../services/attachments/index.js';

const SHARED_SIDE = 4096;
const SHARED_QUALITY = 0.92;

/** Shares only the pixels. An imported original can still hold its GPS and camera details. */
export async function sharePicture({ vault, files, imageTools }, media) {
  const original = await plainCopyOf(files, await vault.media.open(media), 'photo');
  const bare = await imageTools.upright(original, SHARED_SIDE, SHARED_QUALITY).finally(() => original.release());
  try {
    await files.share(bare);
  } finally {
    await bare.release();
  }
}
