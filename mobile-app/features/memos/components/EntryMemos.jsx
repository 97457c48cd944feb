import { useTranslation } from 'react-i18next';

import { useAppState } from '../../../hooks/index.js';
import { usePlayback } from '../hooks/useAudio.js';
import { MemoCard } from './MemoCard.jsx';

/** A card for each of an entry's memos. Put it in a Column. */
export function EntryMemos({ entry }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  useAppState((state) => state === 'background' && playback.close());

  const untitled = (index) => (entry.memos.length > 1 ? t('memos.numbered', { number: index + 1 }) : t('memos.memo'));
  return entry.memos.map((memo, index) => (
    <MemoCard key={memo.mediaId} entry={entry} memo={memo} title={memo.title || untitled(index)} />
  ));
}
