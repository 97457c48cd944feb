import { recordTypes as journal } from '../features/journal/model/index.js';
import { recordTypes as journalAi } from '../features/journalAi/model/index.js';
import { recordTypes as notes } from '../features/notes/model/index.js';
import { recordTypes as pdfs } from '../features/pdfs/model/index.js';
import { recordTypes as places } from '../features/places/model/index.js';
import { recordTypes as planner } from '../features/planner/model/index.js';
import { recordTypes as spending } from '../features/spending/model/index.js';
import { recordTypes as tags } from '../features/tags/model/index.js';
import { recordTypes as templates } from '../features/templates/model/index.js';
import { recordTypes as settings } from '../services/settings/index.js';

/** Every kind of record. Being listed here is all that it takes to be backed up and synced. */
export const recordTypes = [
  planner,
  journal,
  templates,
  journalAi,
  notes,
  spending,
  pdfs,
  tags,
  places,
  settings,
].flat();
