import { sumBy } from '../../../utils/collections.js';

const KINDS = {
  item: 'items',
  entry: 'entries',
  'media.photo': 'photos',
  note: 'notes',
  transaction: 'transactions',
  pdf: 'pdfs',
};

/** Counts by record type, as the few kinds that people know by name and a number of `others`. */
export function tally(countsByType) {
  const named = Object.entries(KINDS).map(([type, kind]) => ({ kind, count: countsByType[type] ?? 0 }));
  const unnamed = Object.keys(countsByType).filter((type) => !KINDS[type] && !type.startsWith('media'));
  return { named, others: sumBy(unnamed, (type) => countsByType[type]) };
}
