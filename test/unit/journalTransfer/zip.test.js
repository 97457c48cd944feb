import { zipOf } from '../../../dev/samples/dayOneExport.js';
import { readZip } from '../../../mobile-app/features/journalTransfer/services/zip.js';
import { sourceOfBytes } from '../../../mobile-app/utils/bytes.js';

const FAR = 5 * 2 ** 30;

/** Little-endian numbers, each given as `[bytes, value]`. */
const packed = (...fields) =>
  Buffer.concat(fields.map(([size, value]) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer, 0, size)));

/** A one-file zip rewritten as ZIP64, with the file five gigabytes in. What lies before it is never made. */
function movedFarIn(zip) {
  const start = zip.indexOf('PK\x01\x02');
  const record = Buffer.concat([zip.subarray(start, -22), packed([2, 1], [2, 8], [8, FAR])]);
  record.writeUInt16LE(12, 30);
  record.writeInt32LE(-1, 42);
  const tail = Buffer.concat([
    zip.subarray(0, start),
    record,
    packed([4, 0x06064b50], [8, 44], [2, 45], [2, 45], [8, 0], [8, 1], [8, 1], [8, record.length], [8, FAR + start]),
    packed([4, 0x07064b50], [4, 0], [8, FAR + start + record.length], [4, 1]),
    packed([4, 0x06054b50], [4, 0], [4, -1], [8, -1], [2, 0]),
  ]);
  const size = FAR + tail.length;
  return {
    size,
    read: async (offset, length) =>
      Uint8Array.from({ length: Math.min(length, size - offset) }, (_, index) => tail[offset + index - FAR] ?? 0),
  };
}

async function textOf({ pour }) {
  const pieces = [];
  await pour((bytes) => pieces.push(bytes));
  return Buffer.concat(pieces).toString();
}

test('a file past four gigabytes is read without reading what comes before it', async () => {
  const [file] = await readZip(movedFarIn(await zipOf({ 'Journal.json': 'far away' })));
  expect([file.path, await textOf(file)]).toEqual(['Journal.json', 'far away']);
});

test('a file with a flipped byte is refused', async () => {
  const zip = await zipOf({ 'a.jpeg': 'pixels' }, { compression: 'STORE' });
  zip[zip.indexOf('pixels')] ^= 1;
  await expect(textOf((await readZip(sourceOfBytes(zip)))[0])).rejects.toThrow();
});
