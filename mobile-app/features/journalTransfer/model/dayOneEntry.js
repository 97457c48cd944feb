import { sha256 } from '@noble/hashes/sha2.js';

import { textToBytes, toBase64 } from '../../../utils/bytes.js';
import { sortBy } from '../../../utils/collections.js';
import { dayOf, timeOf } from '../../../utils/dates/index.js';
import { dayOneEntrySchema } from './dayOneSchema.js';
import { placeOf, positionOf, weatherOf } from './dayOneSurroundings.js';
import { mediaLinksOf } from './dayOneText.js';
import { zonedMoment } from './zonedMoment.js';

const LISTS = { photo: 'photos', audio: 'audios', video: 'videos', pdfAttachment: 'pdfAttachments' };

/** The raw entries in one of an export's JSON files, or null if it is something else. */
export function entriesOfJournal(json) {
  const entries = json?.entries;
  if (!Array.isArray(entries)) return null;
  return entries.some((entry) => entry?.creationDate) || (entries.length === 0 && json.metadata) ? entries : null;
}

/** All that is attached, in the order of the text. A link that no record explains is kept: its file may be there. */
function attachmentsOf(entry, zones) {
  const links = mediaLinksOf(entry.text);
  const linkIndexOf = ({ identifier }) =>
    links.findIndex((link) => link.identifier.toLowerCase() === identifier?.toLowerCase());
  const listed = Object.entries(LISTS).flatMap(([kind, list]) => entry[list].map((record) => ({ ...record, kind })));
  const explained = new Set(listed.map(linkIndexOf));
  const dangling = links.filter(
    (link, index) => LISTS[link.kind] && linkIndexOf(link) === index && !explained.has(index),
  );

  return sortBy(
    [...listed, ...dangling],
    (record) => (linkIndexOf(record) < 0 ? Infinity : linkIndexOf(record)),
    ({ orderInEntry }) => orderInEntry ?? Infinity,
  ).map((record) => ({
    kind: record.kind,
    key: record.identifier ?? record.md5 ?? record.filename,
    fileNames: [record.md5, record.identifier, record.filename].filter(Boolean),
    words: record.caption || record.title || links[linkIndexOf(record)]?.caption || '',
    moment: zonedMoment(record.date, [record.location?.timeZoneName, ...zones])?.moment ?? null,
    position: positionOf(record.location),
    durationSec: Math.max(0, record.duration ?? 0),
  }));
}

/**
 * One of an export's entries in our terms, or null if it has no readable date. Its `writing` is for
 * `bodyOf`, and `fingerprint()` tells it from others when its `uuid` cannot.
 */
export function readDayOneEntry(raw) {
  const { data: entry } = dayOneEntrySchema.safeParse(raw);
  const zones = [entry?.timeZone, entry?.location?.timeZoneName];
  const when = entry && (zonedMoment(entry.creationDate, zones) ?? zonedMoment(entry.modifiedDate, zones));
  if (!when) return null;
  const { text, richText } = entry;
  const attachments = attachmentsOf(entry, zones);

  return {
    uuid: entry.uuid?.replace(/-/g, '').toUpperCase(),
    fingerprint: () =>
      toBase64(
        sha256(textToBytes(JSON.stringify([when.instant, text ?? richText, attachments.map(({ key }) => key)]))),
      ),
    writing: { text, richText, transcripts: entry.audios.flatMap(({ transcription }) => transcription ?? []) },
    tagNames: entry.tags,
    place: placeOf(entry.location),
    attachments,
    fields: {
      day: dayOf(when.moment),
      time: timeOf(when.moment),
      utcOffsetMin: when.utcOffsetMin,
      createdAt: when.instant,
      starred: entry.starred,
      weather: weatherOf(entry.weather),
      health: entry.userActivity ? { steps: entry.userActivity.stepCount } : null,
    },
  };
}
