import { z } from 'zod';

import { defineRecordType } from '../../mobile-app/services/vault/index.js';
import { CHUNK_BYTES } from '../../mobile-app/services/vault/mediaStore.js';
import { nodeCipher } from './nodePlatform.js';

const page = {
  name: 'page',
  fields: { title: z.string(), text: z.string().default(''), photoIds: z.array(z.string()).default([]) },
  describe: ({ title }) => title,
  longFields: ['text'],
  incidentalFields: ['readAt'],
  digests: { title: ({ title }) => title },
  mediaIds: ({ photoIds }) => photoIds,
};

/** A small record type that uses every part of the vault, for tests that are not about a feature. */
export const pageType = (changes) =>
  defineRecordType({ ...page, ...changes, fields: { ...page.fields, ...changes?.fields } });

/** Saves a page with a photo of random bytes, by default a little over two chunks. */
export async function savePageWithPhoto(vault, title, size = 2 * CHUNK_BYTES + 99) {
  const bytes = nodeCipher.randomBytes(size);
  const photo = await vault.media.store(bytes, { kind: 'photo', mimeType: 'image/jpeg' });
  const { result } = await vault.write(async (transaction) => {
    await transaction.save('media', photo);
    return transaction.save('page', { title, photoIds: [photo.id] });
  });
  return { page: result, photo, bytes };
}

export const titlesIn = async (vault, bucket) => (await vault.list('page', bucket)).map(({ title }) => title).sort();

export const holdsBytes = async (vault, { photo, bytes }) =>
  Buffer.from(await vault.media.read(photo.id)).equals(bytes);
