import ai from './ai.json';
import backup from './backup.json';
import charts from './charts.json';
import common from './common.json';
import editor from './editor.json';
import holidays from './holidays.json';
import ink from './ink.json';
import journal from './journal.json';
import journalAi from './journalAi.json';
import journalMap from './journalMap.json';
import journalTransfer from './journalTransfer.json';
import lock from './lock.json';
import map from './map.json';
import memos from './memos.json';
import money from './money.json';
import notes from './notes.json';
import onboarding from './onboarding.json';
import pdfs from './pdfs.json';
import photos from './photos.json';
import places from './places.json';
import planner from './planner.json';
import premium from './premium.json';
import projects from './projects.json';
import quickAdd from './quickAdd.json';
import reminders from './reminders.json';
import repeats from './repeats.json';
import search from './search.json';
import settings from './settings.json';
import spending from './spending.json';
import surroundings from './surroundings.json';
import sync from './sync.json';
import tags from './tags.json';
import templates from './templates.json';
import timeline from './timeline.json';
import trash from './trash.json';
import widgets from './widgets.json';
import yearReview from './yearReview.json';

export const en = {
  ai,
  backup,
  charts,
  common,
  editor,
  holidays,
  ink,
  journal,
  journalAi,
  journalMap,
  journalTransfer,
  lock,
  map,
  memos,
  money,
  notes,
  onboarding,
  pdfs,
  photos,
  places,
  planner,
  premium,
  projects,
  quickAdd,
  reminders,
  repeats,
  search,
  settings,
  spending,
  surroundings,
  sync,
  tags,
  templates,
  timeline,
  trash,
  widgets,
  yearReview,
};
