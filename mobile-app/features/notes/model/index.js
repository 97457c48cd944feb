import { albumType } from './album.js';
import { folderType } from './folder.js';
import { noteType } from './note.js';
import { versionType } from './version.js';

export { albumOf, captionsOf } from './album.js';
export { arrange, inSections, SORT_ORDERS } from './arrange.js';
export { compareDocs, wordChanges } from './changes.js';
export { createNoteDirectory } from './directory.js';
export { createFolderTree } from './folder.js';
export { bodyFields, isBlankNote, LONGEST_TITLE, withCurrentTitles } from './note.js';
export { passagesOf } from './passages.js';
export { excerptOf } from './preview.js';
export { freeName, withDistinctTitles } from './titles.js';
export { isSnapshotDue, missedSnapshotAt, VERSIONS_KEPT } from './version.js';

export const recordTypes = [noteType, versionType, folderType, albumType];
