import { z } from 'zod';

import { defineRecordType } from '../../../services/vault/index.js';

export { createTagDirectory, tagName } from './tagDirectory.js';

export const recordTypes = [
  defineRecordType({
    name: 'tag',
    fields: { name: z.string().min(1), mergedInto: z.string().nullable().default(null) },
    describe: (tag) => `#${tag.name}`,
  }),
];
