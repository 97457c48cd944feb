import { readFileSync } from 'node:fs';

import { onHermes } from '../../../dev/bench/onHermes.js';
import { recordTypes } from '../../../mobile-app/app/recordTypes.js';
import { recognisedLines, sampleReceipts } from '../../support/receipts.js';
import { createWeekVault } from '../../support/weekVault.js';
import { RULES, workRules } from './workedRules.js';

const DEBTS = [
  { balanceMinor: 812_345, aprPct: 22.99, minPaymentMinor: 20_000 },
  { balanceMinor: 150_000, aprPct: 4.5, minPaymentMinor: 5_000 },
];

const casesIn = (name) =>
  readFileSync(new URL(`../../fixtures/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

async function weekRecords() {
  const { vault } = await createWeekVault();
  const types = recordTypes.map(({ name }) => ({ name, records: [] }));
  for (const { name, records } of types) for await (const record of vault.scan(name)) records.push(record);
  return types;
}

const gatherCases = async () => ({
  quickAdd: [...casesIn('quickAdd/start'), ...casesIn('quickAdd/round2')],
  bankNotifications: casesIn('spending/notifications'),
  receipts: sampleReceipts.map(({ text, locale }) => ({ lines: recognisedLines(text), locale })),
  amounts: ['1.234,56', '１２,５', '−3', '1e3'].map((text) => ({ text, currency: 'EUR', locale: 'de-DE' })),
  debts: ['snowball', 'avalanche'].map((strategy) => ({ debts: DEBTS, strategy, extraMinor: 10_000 })),
  search: ['cafe strasse', '京都', 'ΟΔΟΣ'].map((query) => ({
    query,
    text: 'Café an der Straße, 京都の庭 🌿 οδός σας',
  })),
  markdown: [
    '# Plan\n\n- [x] **Seeds** and _soil_ 🌱\n\n> [Notes](https://example.com)\n\n| a | b |\n| - | - |\n| 1 | 2 |',
  ],
  records: await weekRecords(),
});

function factsFor(cases) {
  const locales = Object.values(cases).flatMap((list) => list.map(({ locale = 'en' }) => locale));
  const text = JSON.stringify(cases);
  const alphabet = [...new Set(text + text.toLowerCase() + text.normalize('NFKD'))].join('');
  const having = (property) => alphabet.replace(new RegExp(`\\P{${property}}`, 'gu'), '');
  return {
    oneAndAHalf: Object.fromEntries(locales.map((locale) => [locale, (1.5).toLocaleString(locale)])),
    characters: Object.fromEntries(['L', 'Lu', 'Ll', 'M', 'N', 'Sc', 'So'].map((name) => [name, having(name)])),
  };
}

const hasHermes = !(process.platform === 'linux' && process.arch === 'arm64');

(hasHermes ? describe : describe.skip)('the phones’ engine', () => {
  let inNode;
  let inHermes;

  beforeAll(async () => {
    const cases = await gatherCases();
    inNode = JSON.parse(JSON.stringify(workRules(cases)));
    const input = { cases, ...factsFor(cases) };
    inHermes = await onHermes('test/unit/phone/olderHermes.cjs', (module, given) => module.workRules(given), input);
  });

  it.each(Object.keys(RULES))('agrees with Node on %s', (name) => expect(inHermes[name]).toEqual(inNode[name]));
});
