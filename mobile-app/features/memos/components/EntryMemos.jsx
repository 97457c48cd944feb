import { useTranslation } from 'react-i18next';

import { Column, PermissionPrompt, Sheet } from '../../../components/index.js';
import { useAppState } from '../../../hooks/index.js';
import { usePlayback } from '../hooks/useAudio.js';
import { MemoCard } from './MemoCard.jsx';

/** An entry's memos, and the prompt that follows if its `useMemoRecorder` is refused the microphone. */
export function EntryMemos({ recorder, entry }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  useAppState((state) => state === 'background' && playback.close());

  const untitled = (index) => (entry.memos.length > 1 ? t('memos.numbered', { number: index + 1 }) : t('memos.memo'));
  return (
    <>
      {entry.memos.length > 0 && (
        <Column gap="sm">
          {entry.memos.map((memo, index) => (
            <MemoCard key={memo.mediaId} entry={entry} memo={memo} title={memo.title || untitled(index)} />
          ))}
        </Column>
      )}
      {/* In a sheet, since the foot of a long entry is out of sight. */}
      <Sheet open={recorder.isRefused} title={t('memos.memo')} onClose={recorder.dismissRefusal}>
        <PermissionPrompt name="microphone" />
      </Sheet>
    </>
  );
}
