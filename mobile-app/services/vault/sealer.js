import { bytesToText, textToBytes } from '../../utils/bytes.js';

export const KEY_BYTES = 32;
const LENGTH_BYTES = 4;

// Android's decryption can return trailing zeros, so every plaintext states its own length.
function withLength(bytes) {
  const framed = new Uint8Array(LENGTH_BYTES + bytes.length);
  new DataView(framed.buffer).setUint32(0, bytes.length);
  framed.set(bytes, LENGTH_BYTES);
  return framed;
}

function withoutLength(framed) {
  const length = new DataView(framed.buffer, framed.byteOffset).getUint32(0);
  return framed.subarray(LENGTH_BYTES, LENGTH_BYTES + length);
}

const contextBytes = (context) => textToBytes(JSON.stringify(context));

/**
 * AES-256-GCM under one key. `context` is an array that the ciphertext is bound to:
 * opening it under any other context throws.
 */
export async function createSealer(cipher, keyBytes) {
  const key = await cipher.importKey(keyBytes);
  const open = async (sealed, context) => withoutLength(await key.decrypt(sealed, contextBytes(context)));
  return {
    seal: (bytes, context) => key.encrypt(withLength(bytes), contextBytes(context), 'bytes'),
    open,
    /** @returns {Promise<string>} base64 */
    sealJson: (value, context) =>
      key.encrypt(withLength(textToBytes(JSON.stringify(value))), contextBytes(context), 'base64'),
    openJson: async (sealed, context) => JSON.parse(bytesToText(await open(sealed, context))),
  };
}
