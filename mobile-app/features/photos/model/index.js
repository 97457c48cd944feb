export { factsOfExif } from './exif.js';
export { mosaicOf } from './mosaic.js';
export { coverOf, photoDigest, photoMediaIds, photoSchema, withCover } from './photo.js';
