import { z } from 'zod';

import { defineRecordType } from '../../../services/vault/index.js';
import { docSchema } from '../../../utils/richText/index.js';

export { builtInIds, builtInTemplates } from './builtIns.js';
export { fillPlaceholders, PLACEHOLDERS } from './placeholders.js';

export const USUAL_ICON = 'feather';

export const templateDetailsSchema = z.object({
  name: z.string().trim().min(1, 'common.errors.required'),
  icon: z.string().default(USUAL_ICON),
});

export const recordTypes = [
  defineRecordType({
    name: 'template',
    // A built-in one that was deleted is kept as `hidden`, or it would come back.
    fields: { ...templateDetailsSchema.shape, body: docSchema, hidden: z.boolean().default(false) },
    describe: (template) => template.name,
  }),
];
