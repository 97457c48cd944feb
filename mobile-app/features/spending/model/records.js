import { z } from 'zod';

import { searchWords } from '../../../services/search/index.js';
import { defineRecordType, LIVE } from '../../../services/vault/index.js';
import { daySchema, monthOf } from '../../../utils/dates/index.js';
import { typedAmount } from '../../../utils/money/index.js';
import { ruleSchema } from '../../../utils/repeats/index.js';
import { breakdownOf, packRows } from './breakdown.js';
import { ledgerOf } from './ledger.js';

export const ACCOUNT_KINDS = ['bank', 'savings', 'cash', 'card'];
export const TRANSACTION_KINDS = ['spend', 'income', 'refund', 'transfer', 'correction'];

const name = z.string().min(1);
const currency = z.string().regex(/^[A-Z]{3}$/);
const orNull = (schema) => schema.nullable().default(null);
const reference = orNull(z.string());
const byName = (record) => record.name;

const transactionType = defineRecordType({
  name: 'transaction',
  fields: {
    kind: z.enum(TRANSACTION_KINDS),
    // What it does to its account: negative for a spend.
    amountMinor: z.int(),
    currency,
    // Null only until a detected transaction is accepted.
    accountId: reference,
    date: daySchema,
    createdAt: z.int().default(0),
    merchant: z.string().default(''),
    categoryId: reference,
    notes: z.string().default(''),
    source: z.enum(['manual', 'receipt', 'notification']).default('manual'),
    status: z.enum(['confirmed', 'review', 'dismissed']).default('confirmed'),
    receiptMediaId: reference,
    // By account id, the day that its statement gives. A transfer is on two.
    bookedOn: z.record(z.string(), daySchema).optional(),
    // A transfer's other side is a goal, or an account, which gets `receivedMinor` of its own currency.
    goalId: reference,
    toAccountId: reference,
    receivedMinor: orNull(z.int()),
    // The occurrence that it pays. This alone makes a bill paid, so the two cannot disagree.
    billId: reference,
    billDay: orNull(daySchema),
    delivery: orNull(z.object({ appName: z.string(), fingerprint: z.string(), postedAt: z.number() })),
  },
  describe: (record) => `${record.merchant} ${typedAmount(record.amountMinor, record)} ${record.currency}`.trim(),
  bucket: ({ status, date }) => (status === 'review' ? LIVE : monthOf(date)),
  summaries: { ledger: (records) => ledgerOf(records), packedRows: (records) => packRows(breakdownOf(records)) },
  digests: {
    words: (record) =>
      record.status === 'confirmed'
        ? searchWords(record.merchant, record.notes, typedAmount(record.amountMinor, record))
        : undefined,
  },
  incidentalFields: ['createdAt'],
  mediaIds: (record) => [record.receiptMediaId],
});

export const recordTypes = [
  transactionType,
  defineRecordType({
    name: 'account',
    fields: {
      name,
      kind: z.enum(ACCOUNT_KINDS).default('bank'),
      // What imported rows derive their ids from, once an import has edited the account.
      statementSeed: z.string().optional(),
      currency,
      openingMinor: z.int(),
      openedOn: daySchema,
      closed: z.boolean().default(false),
      // Its balance and its bills are left out of safe-to-spend and the forecast.
      isSetAside: z.boolean().optional(),
    },
    describe: byName,
  }),
  defineRecordType({
    name: 'category',
    fields: { name, icon: z.string(), hue: z.string(), isIncome: z.boolean().default(false) },
    describe: byName,
  }),
  defineRecordType({
    name: 'budget',
    // A limit holds from its month until a later one replaces it. Zero ends the budget.
    fields: { categoryId: z.string(), currency, fromMonth: z.string().length(7), limitMinor: z.int().nonnegative() },
    describe: (budget) => `${typedAmount(budget.limitMinor, budget)} ${budget.currency}`,
  }),
  defineRecordType({
    name: 'bill',
    fields: {
      name,
      isIncome: z.boolean().default(false),
      amountMinor: z.int().positive(),
      currency,
      accountId: z.string(),
      categoryId: reference,
      firstDue: daySchema,
      rrule: orNull(ruleSchema),
      skipped: z.array(daySchema).default([]),
      // Days of an earlier series whose payments were taken back.
      reopened: z.array(daySchema).default([]),
      // Nothing earlier is unpaid, so years of a rule need not be gone through.
      settledBefore: orNull(daySchema),
      reminderDays: orNull(z.int().nonnegative()),
      // Payments get ids derived from this, so that two phones paying one occurrence make one transaction.
      paymentSeed: z.string(),
    },
    describe: byName,
  }),
  defineRecordType({
    name: 'goal',
    fields: {
      name,
      icon: z.string().default('target'),
      hue: z.string().default('violet'),
      currency,
      targetMinor: z.int().positive(),
      openingMinor: z.int().nonnegative().default(0),
      deadline: orNull(daySchema),
    },
    describe: byName,
  }),
  defineRecordType({
    name: 'debt',
    fields: {
      name,
      currency,
      balanceMinor: z.int().nonnegative(),
      aprPct: z.number().nonnegative(),
      minPaymentMinor: z.int().nonnegative(),
    },
    describe: byName,
  }),
];
