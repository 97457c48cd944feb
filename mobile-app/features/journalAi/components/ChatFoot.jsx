import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Chip, ChipRow } from '../../../components/index.js';
import { useDiscardQuestion, useLeaveGuard, useScreens } from '../../../hooks/index.js';
import { AiAllowance } from '../../ai/index.js';
import { Composer } from './Composer.jsx';

const OPENERS = ['good', 'hard', 'quiet'];

/** All that stands under a `useChat`: ways to begin or "Make entry", the field, and the AI actions left. */
export function ChatFoot({ chat }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const askToDiscard = useDiscardQuestion();
  const [draft, setDraft] = useState('');
  const isStoring = useRef(false);
  const text = draft.trim();
  useLeaveGuard(() => !text || askToDiscard());

  /** The field empties only once its text is stored. */
  async function storeWith(store, words = text) {
    if (isStoring.current) return false;
    isStoring.current = true;
    const { ok } = await store(words);
    isStoring.current = false;
    if (ok) setDraft((latest) => latest.replace(draft, ''));
    return ok;
  }

  const { messages, unused = [], entryId } = chat.query.data ?? {};
  const hasNewWords = text !== '' || unused.some(({ role }) => role === 'user');
  const makeEntry = async () => (!text || (await storeWith(chat.add))) && chat.makeEntry();
  return (
    <>
      {messages?.length === 0 && !text && (
        <ChipRow scroll>
          {OPENERS.map((key) => t(`journalAi.chat.openers.${key}`)).map((opener) => (
            <Chip key={opener} label={opener} onPress={() => storeWith(chat.send, opener)} />
          ))}
        </ChipRow>
      )}
      {messages?.length > 0 && (
        <ActionButton
          variant="soft"
          compact
          icon={NotebookPen}
          label={t(hasNewWords ? 'journalAi.chat.makeEntry' : 'journalAi.chat.openEntry')}
          busy={chat.isMakingEntry}
          disabled={chat.isBusy}
          onPress={hasNewWords ? makeEntry : () => screens.replace('EntryEditor', { id: entryId })}
        />
      )}
      <Composer value={draft} onChange={setDraft} disabled={!text || chat.isBusy} onSend={() => storeWith(chat.send)} />
      <AiAllowance />
    </>
  );
}
