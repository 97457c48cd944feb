import { SNAPSHOT_CONTEXT } from '../../mobile-app/features/widgets/services/index.js';
import { cipher } from '../../mobile-app/services/device/cipher.js';
import { bytesToText, fromBase64, textToBytes } from '../../mobile-app/utils/bytes.js';
import { createKnob } from './knob.js';
import { createTaps } from './taps.js';

const stored = createKnob(null, 'widgets');

export const widgets = {
  publish: async (sealed, key) => stored.set({ sealed, key }),
  clear: async () => stored.set(null),

  stored,
  /** Opens the snapshot as a widget does. */
  async read() {
    if (!stored.get()) return null;
    const { sealed, key } = stored.get();
    const opener = await cipher.importKey(fromBase64(key));
    return JSON.parse(bytesToText(await opener.decrypt(sealed, textToBytes(SNAPSHOT_CONTEXT))));
  },
};

export const links = createTaps();
