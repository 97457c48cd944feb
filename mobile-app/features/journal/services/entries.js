import { monthOf } from '../../../utils/dates/index.js';
import { bodyFields, isAnniversary, mostVisited, newestFirst } from '../model/index.js';

const USUAL = { months: 3, places: 4 };

/**
 * Creates an entry, or sets these fields on the one that has `fields.id`.
 * @param store The vault, or a transaction.
 */
export const saveEntry = (store, fields) =>
  store.save('entry', { ...fields, ...(fields.body && bodyFields(fields.body)) });

/** @returns {Promise<import('../model/summaries.js').WrittenDay[]>} Every day that has an entry, in order. */
export const loadWrittenDays = async (vault) => [...(await vault.summary('entry', 'days')).values()].flat();

/** Newest first, without their text. */
export const loadMonth = async (vault, month) => newestFirst(await vault.list('entry', month));

/** The entries of every day for which `isWanted(day)` holds: newest first, without their text. */
async function loadDays(vault, isWanted) {
  const days = (await loadWrittenDays(vault)).map(({ day }) => day).filter(isWanted);
  const months = await Promise.all([...new Set(days.map(monthOf))].reverse().map((month) => loadMonth(vault, month)));
  return months.flat().filter(({ day }) => isWanted(day));
}

/** Whole entries, oldest first. Both days are included. */
export async function loadEntriesBetween(vault, fromDay, toDay) {
  const entries = await loadDays(vault, (day) => day >= fromDay && day <= toDay);
  return vault.getMany('entry', entries.map(({ id }) => id).reverse());
}

export const loadOnThisDay = (vault, today) => loadDays(vault, (day) => isAnniversary(day, today));

/** The places most written at in the journal's latest months. */
export async function loadUsualPlaceIds(vault) {
  const months = [...(await vault.summary('entry', 'figures')).values()].slice(-USUAL.months);
  return mostVisited(months)
    .slice(0, USUAL.places)
    .map(({ id }) => id);
}

/** The entries on either side of this one, for leafing through. */
export async function loadNeighbours(vault, { id, day }) {
  const months = [...(await vault.summary('entry', 'days')).keys()];
  const position = months.indexOf(monthOf(day));
  const near = months.slice(Math.max(0, position - 1), position + 2).reverse();
  const entries = (await Promise.all(near.map((month) => loadMonth(vault, month)))).flat();
  const index = entries.findIndex((entry) => entry.id === id);
  return index < 0 ? {} : { newer: entries[index - 1], older: entries[index + 1] };
}
