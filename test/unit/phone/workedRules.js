// Loads in both Node and Hermes.
import { recordTypes } from '../../../mobile-app/app/recordTypes.js';
import { parseQuickAdd } from '../../../mobile-app/features/planner/model/index.js';
import {
  planDebtPayoff,
  readBankNotification,
  readReceipt,
} from '../../../mobile-app/features/spending/model/index.js';
import { createMatcher, searchWords } from '../../../mobile-app/services/search/index.js';
import { parseAmount } from '../../../mobile-app/utils/money/index.js';
import { nextOccurrences } from '../../../mobile-app/utils/repeats/index.js';
import { docFromMarkdown, markdownOf, wordCount } from '../../../mobile-app/utils/richText/index.js';

export const RULES = {
  quickAdd({ text, now, locale }) {
    const read = parseQuickAdd(text, { now: new Date(now), locale });
    return [read, read.rrule && nextOccurrences(read.rrule, `${read.date}T09:00`, 8)];
  },
  bankNotifications: (notification) => readBankNotification(notification, { locale: notification.locale }),
  receipts: ({ lines, locale }) => readReceipt(lines, { locale }),
  amounts: ({ text, ...money }) => parseAmount(text, money),
  debts: ({ debts, ...plan }) => planDebtPayoff(debts, plan),
  search: ({ query, text }) => [searchWords(text), createMatcher(query).snippet(text)],
  markdown(text) {
    const doc = docFromMarkdown(text);
    return [doc, markdownOf(doc), wordCount(doc)];
  },
  records({ name, records }) {
    const { schema, bucketOf, digests, summaries } = recordTypes.find((type) => type.name === name);
    return [
      records.map((record) => [schema.parse(record), bucketOf(record)]),
      Object.values(digests).map((digest) => records.map((record) => digest(record))),
      Object.values(summaries).map((summary) => summary(records)),
    ];
  },
};

export const workRules = (cases) =>
  Object.fromEntries(Object.entries(RULES).map(([name, rule]) => [name, cases[name].map((each) => rule(each))]));
