import { createCipheriv, createDecipheriv, randomBytes, randomFillSync, randomUUID } from 'node:crypto';

const bufferOf = (input) => (typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input));

class EncryptionKey {
  static import = async (bytes) => Object.assign(new EncryptionKey(), { secret: Buffer.from(bytes) });
}

class SealedData {
  static fromParts(iv, tagged, tagLength) {
    const bytes = bufferOf(tagged);
    const parts = { nonce: bufferOf(iv), body: bytes.subarray(0, -tagLength), seal: bytes.subarray(-tagLength) };
    return Object.assign(new SealedData(), parts);
  }

  async combined(format) {
    const bytes = Buffer.concat([this.nonce, this.body, this.seal]);
    return format === 'base64' ? bytes.toString('base64') : new Uint8Array(bytes);
  }
}

export const ExpoCryptoAES = {
  EncryptionKey,
  SealedData,

  async encryptAsync(plain, { secret }, { additionalData }) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', secret, nonce).setAAD(bufferOf(additionalData));
    const tagged = Buffer.concat([cipher.update(bufferOf(plain)), cipher.final(), cipher.getAuthTag()]);
    return SealedData.fromParts(nonce, tagged, 16);
  },

  async decryptAsync({ nonce, body, seal }, { secret }, { additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', secret, nonce).setAAD(bufferOf(additionalData)).setAuthTag(seal);
    return new Uint8Array(Buffer.concat([decipher.update(body), decipher.final()]));
  },
};

export const ExpoCrypto = { getRandomValues: (array) => randomFillSync(array), randomUUID };
