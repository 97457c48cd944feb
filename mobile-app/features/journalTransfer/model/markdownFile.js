import { wallClock } from '../../../utils/dates/index.js';
import { safeFileName } from '../../../utils/fileNames.js';
import { markdownLink, markdownOf } from '../../../utils/richText/index.js';
import { firstLineOf } from '../../journal/model/index.js';

/** Names each entry's file and media so that they sort by date, and no two are alike. */
export function createPathMaker() {
  const counts = new Map();
  return function pathsOf(entry) {
    const minute = `${entry.day}-${entry.time.replace(':', '')}`;
    const count = (counts.get(minute) ?? 0) + 1;
    counts.set(minute, count);
    const stem = count > 1 ? `${minute}_${count}` : minute;
    return {
      folder: entry.day.slice(0, 4),
      fileName: safeFileName(`${stem} ${firstLineOf(entry)}.md`),
      mediaPath: (number, extension) => `media/${stem}-${number}.${extension}`,
    };
  };
}

// JSON's strings and lists are YAML too.
const frontMatterOf = (facts) =>
  Object.entries(facts)
    .filter(([, value]) => value != null && value !== false && value.length !== 0)
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}\n`)
    .join('');

/**
 * One entry as a Markdown file: its details as front matter, its text, then links to its media.
 * @param {{ tagNames: string[], place?: object, mediaPaths: Map<string, string> }} context
 */
export function markdownFileOf(entry, { tagNames, place, mediaPaths }) {
  const facts = frontMatterOf({
    mood: entry.mood,
    starred: entry.starred,
    tags: tagNames,
    place: place?.name,
    latitude: place?.lat,
    longitude: place?.lng,
    weather: entry.weather?.condition,
    temperatureCelsius: entry.weather?.tempC,
    steps: entry.health?.steps,
    sleepMinutes: entry.health?.sleepMin,
  });
  const exported = (items) =>
    items.map((item) => ({ ...item, path: mediaPaths.get(item.mediaId) })).filter(({ path }) => path);
  const blocks = [
    `---\ndate: ${wallClock(entry.day, entry.time)}\n${facts}---`,
    markdownOf(entry.body),
    ...exported(entry.photos).map(({ caption, path }) => `!${markdownLink(caption, path)}`),
    ...exported(entry.memos).map(({ title, path }) => markdownLink(title || path.split('/').at(-1), path)),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
