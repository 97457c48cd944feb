import { z } from 'zod';

import { readAddress, readSyncKey } from '../../../services/sync/index.js';

export const LONGEST_PHONE_NAME = 60;

/** Text that `read` turns into `{ [name]: value }`, or into a `{ problem }`. */
const readWith = (read, name) =>
  z.string().transform((text, context) => {
    const { problem, [name]: value } = read(text);
    if (problem) context.addIssue({ code: 'custom', message: `sync.problems.${problem}` });
    return value;
  });

const phoneName = z.string().trim().min(1, 'common.errors.required');

export const codeField = z
  .string()
  .transform((text) => text.normalize('NFKC').replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d{8}$/, 'sync.problems.code'));

export const signInSchema = z.object({
  address: readWith(readAddress, 'address'),
  email: z.string().trim().toLowerCase().max(254, 'sync.problems.email').pipe(z.email('sync.problems.email')),
});

export const codeSchema = z.object({ code: codeField });

export const newKeySchema = z.object({
  syncKey: z.string(),
  phoneName,
  isWritten: z.literal(true, 'sync.problems.notWritten'),
});

export const typedKeySchema = z.object({ syncKey: readWith(readSyncKey, 'syncKey'), phoneName });
