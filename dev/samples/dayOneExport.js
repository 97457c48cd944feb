import JSZip from 'jszip';

import { range } from '../../mobile-app/utils/collections.js';
import { randomSentence } from './prose.js';
import { createRandom } from './random.js';
import { composeTune } from './sounds.js';

const DAY_MS = 86_400_000;

export const journalJson = (entries) => JSON.stringify({ metadata: { version: '1.0' }, entries }, null, 2);

/** A zip of `{ path: content }`, written by another library than the one that reads it. */
export function zipOf(contents, options) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contents)) zip.file(path, content);
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', ...options });
}

/** Three entries, with this photo, a recording, a video, and a photo whose file is missing. */
export const smallExport = (jpeg) =>
  zipOf({
    'Journal.json': journalJson([
      {
        uuid: 'A1',
        creationDate: '2026-10-11T23:30:00Z',
        timeZone: 'Europe/Lisbon',
        text: '# Alfama after midnight\n\n![](dayone-moment://P1)\n\nSardines\\, then **fado**\\.\n\n- [X] Find the tram',
        starred: true,
        tags: ['wandering'],
        location: { placeName: 'Miradouro de Santa Luzia', latitude: 38.7118, longitude: -9.1302 },
        weather: { temperatureCelsius: 20, weatherCode: 'clear-night' },
        photos: [{ identifier: 'P1', md5: 'aa11', type: 'heic' }],
        audios: [{ identifier: 'S1', md5: 'bb22', title: 'Two floors up', duration: 20, format: 'aac' }],
      },
      {
        uuid: 'A2',
        creationDate: '2026-10-13T09:00:00Z',
        text: 'The tram, at last\\!',
        videos: [{ identifier: 'V1' }],
      },
      {
        uuid: 'A3',
        creationDate: '2026-10-14T09:00:00Z',
        text: 'Home\\.',
        photos: [{ identifier: 'P2', md5: 'cc33' }],
      },
    ]),
    'photos/aa11.jpeg': jpeg,
    'audios/bb22.m4a': composeTune(20).bytes,
  });

/** One entry a day of about 200 words, with rich text, tags and weather. A third are at new places. */
export function dailyEntries(count) {
  const random = createRandom(count);
  return range(count).map((index) => {
    const paragraphs = range(4).map(() =>
      range(4)
        .map(() => randomSentence(random))
        .join(' '),
    );
    const spot = index % 3 === 0 ? index : 0;
    return {
      uuid: index.toString(16).padStart(32, '0'),
      creationDate: new Date(Date.UTC(2027, 0, 1, 4) - index * DAY_MS).toISOString(),
      timeZone: 'America/Los_Angeles',
      text: `# Day ${index}\n\n${paragraphs.join('\n\n').replace(/\./g, '\\.')}`,
      richText: JSON.stringify({ contents: paragraphs.map((text) => ({ text: `${text}\n` })) }),
      tags: [`tag ${index % 40}`],
      location: { placeName: `${spot} Alder Street`, latitude: 45 + spot / 1000, longitude: -122.6 },
      weather: { temperatureCelsius: random.integer(0, 30), weatherCode: 'partly-cloudy' },
    };
  });
}
