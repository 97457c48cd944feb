export { deleteFolder, loadFolders, moveFolder, saveFolder } from './folders.js';
export { findNotes, loadLibrary, sortOrderSetting, warmNoteSearch } from './library.js';
export { markdownOfNote } from './markdown.js';
export {
  createNote,
  duplicateNote,
  loadDirectory,
  loadNote,
  moveNotes,
  pinNote,
  restoredFields,
  trashNotes,
} from './notes.js';
export { createNoteSession } from './session.js';
export {
  discardVersion,
  eraseVersions,
  keepAsNewNote,
  loadConflicts,
  loadVersion,
  loadVersions,
  restoreVersion,
} from './versions.js';
export { LANGUAGES, prepareWritingHelp, TONES } from './writingHelp.js';
