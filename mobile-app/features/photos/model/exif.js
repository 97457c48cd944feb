import { wallClockSchema } from '../../../utils/dates/index.js';

const EXIF_MOMENT = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d).*$/s;

// iOS gives unsigned degrees with a hemisphere. Android gives both a sign and a hemisphere.
const signed = (degrees, hemisphere) => (/^[SW]/i.test(hemisphere ?? '') ? -Math.abs(degrees) : degrees);

function positionOf({ GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef }) {
  if (typeof GPSLatitude !== 'number' || typeof GPSLongitude !== 'number') return null;
  const lat = signed(GPSLatitude, GPSLatitudeRef);
  const lng = signed(GPSLongitude, GPSLongitudeRef);
  // Android's picker hides a photo's place by writing zeros over it.
  const isKnown = (lat !== 0 || lng !== 0) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isKnown ? { lat, lng } : null;
}

/** When and where a photo was taken, each null unless the photo really says. */
export function factsOfExif(exif) {
  const stamp = String(exif?.DateTimeOriginal ?? exif?.DateTimeDigitized);
  return {
    takenAt: wallClockSchema.safeParse(stamp.replace(EXIF_MOMENT, '$1-$2-$3T$4')).data ?? null,
    position: positionOf(exif ?? {}),
  };
}
