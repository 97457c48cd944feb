export { factsOfExif } from './exif.js';
export { gridRowsOf } from './grid.js';
export { mosaicOf } from './mosaic.js';
export { coverOf, entryOwner, photoDigest, photoMediaIds, photoSchema, withCover } from './photo.js';
