import ai from '../features/ai/feature.js';
import backup from '../features/backup/feature.js';
import holidays from '../features/holidays/feature.js';
import journal from '../features/journal/feature.js';
import journalAi from '../features/journalAi/feature.js';
import journalTransfer from '../features/journalTransfer/feature.js';
import lock from '../features/lock/feature.js';
import memos from '../features/memos/feature.js';
import notes from '../features/notes/feature.js';
import pdfs from '../features/pdfs/feature.js';
import photos from '../features/photos/feature.js';
import places from '../features/places/feature.js';
import planner from '../features/planner/feature.js';
import premium from '../features/premium/feature.js';
import reminders from '../features/reminders/feature.js';
import search from '../features/search/feature.js';
import settings from '../features/settings/feature.js';
import spending from '../features/spending/feature.js';
import surroundings from '../features/surroundings/feature.js';
import sync from '../features/sync/feature.js';
import tags from '../features/tags/feature.js';
import templates from '../features/templates/feature.js';
import trash from '../features/trash/feature.js';
import widgets from '../features/widgets/feature.js';
import yearReview from '../features/yearReview/feature.js';

/** What each feature adds to the app: tabs, screens, drawer items, settings and more. */
export const features = [
  planner,
  journal,
  notes,
  spending,
  pdfs,
  tags,
  places,
  reminders,
  holidays,
  widgets,
  templates,
  photos,
  memos,
  journalTransfer,
  journalAi,
  yearReview,
  ai,
  surroundings,
  trash,
  search,
  backup,
  sync,
  lock,
  premium,
  settings,
];
