import { z } from 'zod';

// What a sync server may answer. Nothing from it is used before it has passed one of these.

const stamp = z.int().nonnegative();

const record = z.object({
  id: z.string(),
  type: z.string(),
  updatedAt: z.number(),
  deleted: z.boolean(),
  ciphertext: z.string(),
  stamp: stamp.positive(),
});

const result = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('accepted'), stamp: stamp.positive() }),
  z.object({ id: z.string(), status: z.literal('conflict'), record: record.optional() }),
  z.object({ id: z.string(), status: z.enum(['full', 'tooLarge']) }),
]);

export const replies = {
  codeSent: z.object({ sent: z.literal(true) }),
  session: z.object({ token: z.string(), sessionId: z.string(), accountId: z.string(), hasKey: z.boolean() }),
  account: z.object({
    usedBytes: z.number(),
    maxBytes: z.number(),
    sessions: z.array(z.object({ id: z.guid(), label: z.string(), lastSeenAt: z.int() })),
  }),
  pushed: z.object({ results: z.array(result), stampBefore: stamp, stamp }),
  pulled: z.object({ records: z.array(record), cursor: stamp, stamp, hasMore: z.boolean() }),
  stored: z.object({ stamp }),
  chunks: z.object({ ids: z.array(z.string()), stamp }),
};
