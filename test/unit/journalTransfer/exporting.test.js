import JSZip from 'jszip';

import { smallExport } from '../../../dev/samples/dayOneExport.js';
import { saveEntry } from '../../../mobile-app/features/journal/services/index.js';
import { exportMarkdown, importDayOne } from '../../../mobile-app/features/journalTransfer/services/index.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';
import { docFromText } from '../../../mobile-app/utils/richText/index.js';
import { createMediaDevice, fillDisk, jpegOf } from '../../support/mediaDevice.js';

const PHOTO = jpegOf('x'.repeat(700_000));
const ALFAMA = '2026/2026-10-12-0030 Alfama after midnight.md';
let device;
let file;

async function exported() {
  const summary = await exportMarkdown(device.vault, file);
  return { summary, zip: await JSZip.loadAsync(file.bytes(), { checkCRC32: true }) };
}

beforeEach(async () => {
  device = await createMediaDevice();
  await importDayOne(device, device.plainFile('in.zip', await smallExport(PHOTO)));
  file = device.plainFile('out.zip');
});

test('each entry is a Markdown file that links to its media', async () => {
  const { summary, zip } = await exported();
  expect(summary).toEqual({ entries: 3, missingFiles: 0 });
  expect(await zip.file(ALFAMA).async('string')).toBe(`---
date: 2026-10-12T00:30
starred: true
tags: ["wandering"]
place: "Miradouro de Santa Luzia"
latitude: 38.7118
longitude: -9.1302
weather: "clear"
temperatureCelsius: 20
---

# Alfama after midnight

Sardines, then **fado**.

- [x] Find the tram

![](media/2026-10-12-0030-1.jpg)

[Two floors up](media/2026-10-12-0030-2.wav)
`);
  expect(PHOTO.equals(await zip.file('2026/media/2026-10-12-0030-1.jpg').async('nodebuffer'))).toBe(true);
});

test('entries of one minute get names of their own, and deleted ones stay out', async () => {
  for (const trashedAt of [null, null, 1])
    await saveEntry(device.vault, { day: '1951-10-17', time: '09:00', body: docFromText('../京都: a/b?'), trashedAt });
  const { zip } = await exported();
  expect(zip.file(/^1951/).map(({ name }) => name)).toEqual([
    '1951/1951-10-17-0900 .. 京都 a b.md',
    '1951/1951-10-17-0900_2 .. 京都 a b.md',
  ]);
});

test.each([
  ['has not arrived', 2],
  ['is damaged in the middle', 1],
])('a photo that %s is counted, and the rest is sound', async (_, chunk) => {
  [...device.chunks.files.values()].find(({ size }) => size === 3).delete(chunk);
  const { summary, zip } = await exported();
  expect(summary).toEqual({ entries: 3, missingFiles: 1 });
  expect(await zip.file(ALFAMA).async('string')).not.toContain('.jpg');
});

test('chosen entries leave by themselves', async () => {
  const { id } = await saveEntry(device.vault, { day: '2027-01-05', time: '09:00', body: docFromText('Only this') });
  await exportMarkdown(device.vault, file, { ids: [id] });
  expect(Object.keys((await JSZip.loadAsync(file.bytes())).files)).toEqual(['2027/2027-01-05-0900 Only this.md']);
});

test('Cancel stops it', async () => {
  await expect(exportMarkdown(device.vault, file, { signal: AbortSignal.abort() })).rejects.toThrow(Cancelled);
});

test('a full disk says so', async () => {
  fillDisk(file, 'append', 2);
  await expect(exportMarkdown(device.vault, file)).rejects.toThrow('common.errors.notSaved');
});
