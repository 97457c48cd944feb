import { flatMapGently } from '../../../services/upkeep.js';
import { textToBytes, toBase64 } from '../../../utils/bytes.js';
import { addDays, dayOf, eachDay } from '../../../utils/dates/index.js';
import { stopIfCancelled } from '../../../utils/errors.js';
import { loadPlaces } from '../../places/services/index.js';
import {
  firstOccurrence,
  inDayOrder,
  momentOf,
  occurrencesOf,
  upcomingOccurrences,
} from '../../planner/model/index.js';
import { loadOpenItems } from '../../planner/services/index.js';
import { buildSnapshot } from '../model/index.js';

const DAYS_COVERED = 14;
const KEY_BYTES = 32;

/** The authenticated data of a snapshot. It names the format, so a widget never misreads another. */
export const SNAPSHOT_CONTEXT = 'morrowleaf.widgets.1';

export async function loadSnapshot(vault, { today, ...options }) {
  const lastDay = addDays(today, DAYS_COVERED - 1);
  const items = (await loadOpenItems(vault, today)).filter(momentOf);
  const tasks = items.filter((item) => item.kind === 'task' && dayOf(momentOf(item)) <= lastDay).map(firstOccurrence);
  const events = await flatMapGently(
    items.filter(({ kind }) => kind === 'event'),
    // The next event may lie beyond the last day.
    (item) => [...occurrencesOf(item, today, lastDay), ...upcomingOccurrences(item, addDays(lastDay, 1), 1)],
  );
  const content = { tasks: inDayOrder(tasks), events: inDayOrder(events), places: await loadPlaces(vault) };
  return buildSnapshot(eachDay(today, lastDay), content, options);
}

/**
 * Gives `publish(snapshot, signal?)`, which skips one that has not changed. Each gets a new key,
 * so whatever the disk keeps of an older one can no longer be opened.
 */
export function createPublisher({ cipher, widgets }) {
  let published;
  return async (snapshot, signal) => {
    const text = JSON.stringify(snapshot);
    if (text === published) return;
    const keyBytes = cipher.randomBytes(KEY_BYTES);
    const key = await cipher.importKey(keyBytes);
    const sealed = await key.encrypt(textToBytes(text), textToBytes(SNAPSHOT_CONTEXT), 'base64');
    stopIfCancelled(signal);
    published = undefined;
    await widgets.publish(sealed, toBase64(keyBytes));
    published = text;
  };
}
