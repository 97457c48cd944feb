import { vault } from './runningApp.jsx';

const MONTH = '2027-03';

async function first(type, isWanted = () => true) {
  for await (const record of vault().scan(type)) if (!record.trashedAt && isWanted(record)) return record;
  throw new Error(`The week sample has no such ${type}`);
}

const idOf = (type) => async () => ({ id: (await first(type)).id });

async function aPhoto() {
  const { id, photos } = await first('entry', (entry) => entry.photos.length > 1);
  return { owner: { type: 'entry', id }, mediaId: photos[0].mediaId };
}

// Every registered screen is opened, so a new one that needs params fails until it has them here.
export const PARAMS = {
  AccountEditor: idOf('account'),
  ArrangePhotos: aPhoto,
  BillEditor: idOf('bill'),
  CategoryEditor: idOf('category'),
  DailyChat: idOf('chat'),
  DebtEditor: idOf('debt'),
  EntryEditor: async () => ({ id: (await aPhoto()).owner.id }),
  Goal: idOf('goal'),
  GoalEditor: idOf('goal'),
  ItemEditor: idOf('item'),
  JournalMonth: () => ({ month: MONTH }),
  Merchant: async () => ({ merchant: (await first('transaction', (row) => row.merchant)).merchant, lastMonth: MONTH }),
  NoteEditor: idOf('note'),
  NoteFolder: idOf('folder'),
  NoteHistory: idOf('note'),
  NoteVersion: idOf('noteVersion'),
  PdfPages: idOf('pdf'),
  PdfViewer: idOf('pdf'),
  PhotoViewer: aPhoto,
  Picture: async () => ({ media: (await aPhoto()).mediaId, title: 'Receipt' }),
  Project: idOf('project'),
  Tag: idOf('tag'),
  TemplateEditor: idOf('template'),
  TransactionEditor: idOf('transaction'),
};
