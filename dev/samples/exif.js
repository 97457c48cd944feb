const ASCII = 2;
const SHORT = 3;
const LONG = 4;
const RATIONAL = 5;

const bigEndian = (size, ...values) =>
  Buffer.from(values.map((value) => value.toString(16).padStart(size * 2, '0')).join(''), 'hex');
const text = (tag, value) => ({ tag, type: ASCII, count: value.length + 1, bytes: Buffer.from(`${value}\0`) });
const degrees = (tag, value) => ({
  tag,
  type: RATIONAL,
  count: 3,
  bytes: bigEndian(4, Math.round(Math.abs(value) * 1e5), 1e5, 0, 1, 0, 1),
});

/** A TIFF directory that will sit at `start`. A field with `fields` points to a directory of its own. */
function directory(fields, start) {
  let overflow = Buffer.alloc(0);
  const rows = fields.map(({ tag, type = LONG, count = 1, ...field }) => {
    const offset = start + 6 + fields.length * 12 + overflow.length;
    const bytes = field.bytes ?? directory(field.fields, offset);
    if (bytes.length > 4) overflow = Buffer.concat([overflow, bytes]);
    return Buffer.concat(
      [bigEndian(2, tag, type), bigEndian(4, count), bytes.length > 4 ? bigEndian(4, offset) : bytes],
      12,
    );
  });
  return Buffer.concat([bigEndian(2, fields.length), ...rows, bigEndian(4, 0), overflow]);
}

/** A JPEG with the metadata that a camera would give it. `takenAt` is like "2026:10:12 18:40:00". */
export function withExif(jpeg, { camera = 'Pocket camera', orientation = 1, takenAt, position }) {
  const fields = [
    text(0x0110, camera),
    { tag: 0x0112, type: SHORT, bytes: bigEndian(2, orientation) },
    takenAt && { tag: 0x8769, fields: [text(0x9003, takenAt)] },
    position && {
      tag: 0x8825,
      fields: [
        text(1, position.lat < 0 ? 'S' : 'N'),
        degrees(2, position.lat),
        text(3, position.lng < 0 ? 'W' : 'E'),
        degrees(4, position.lng),
      ],
    },
  ];
  const segment = Buffer.concat([Buffer.from('Exif\0\0MM\0*'), bigEndian(4, 8), directory(fields.filter(Boolean), 8)]);
  return Buffer.concat([jpeg.subarray(0, 2), bigEndian(2, 0xffe1, segment.length + 2), segment, jpeg.subarray(2)]);
}
