export { deleteFolder, loadFolders, moveFolder, saveFolder } from './folders.js';
export { findNotes, findTaggedNotes, searchNotes, warmNoteSearch } from './finding.js';
export { loadLibrary, sortOrderSetting } from './library.js';
export { markdownOfNote } from './markdown.js';
export { createNote, duplicateNote, loadDirectory, loadNote, moveNotes, pinNote, restoredFields } from './notes.js';
export { createNoteSession } from './session.js';
export {
  discardVersion,
  eraseBelongings,
  keepAsNewNote,
  loadConflicts,
  loadVersion,
  loadVersions,
  restoreVersion,
} from './versions.js';
export { LANGUAGES, prepareWritingHelp, TONES } from './writingHelp.js';
