import { z } from 'zod';

import { defineRecordType } from '../../../services/vault/index.js';

export { findSamePlace, isPinned, mostCentral } from './nearness.js';

export const recordTypes = [
  defineRecordType({
    name: 'place',
    fields: {
      name: z.string().default(''),
      lat: z.number().min(-90).max(90).nullable().default(null),
      lng: z.number().min(-180).max(180).nullable().default(null),
    },
    describe: (place) => place.name || `${place.lat}, ${place.lng}`,
    // Years of entries leave thousands of places, and this opens them all with one decryption.
    digests: { spot: ({ name, lat, lng }) => [name, lat, lng] },
  }),
];
