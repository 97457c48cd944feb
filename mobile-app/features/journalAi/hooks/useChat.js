import { useRef } from 'react';

import { useAction, useDevice, useJob, useScreens, useVault, useVaultQuery } from '../../../hooks/index.js';
import { stopIfCancelled } from '../../../utils/errors.js';
import { useAi } from '../../ai/index.js';
import { INSTRUCTIONS, ownWordsOf, transcriptOf } from '../model/index.js';
import { addMessage, loadChat, makeEntryFromChat } from '../services/index.js';

/** One conversation, stored message by message. */
export function useChat({ id, day }) {
  const { clock } = useDevice();
  const vault = useVault();
  const act = useAction();
  const screens = useScreens();
  const ai = useAi();
  const making = useJob();
  const knowsQuotaIsSpent = useRef(false);
  const query = useVaultQuery(['journalAi', 'chat', id], (store) => loadChat(store, { id, day }));

  async function reply({ messages }) {
    const [earlier, last] = [messages.slice(0, -1), messages.slice(-1)].map(transcriptOf);
    const { ok, value } = await ai.run(({ ask }) => ask(INSTRUCTIONS.chatReply, earlier && `${earlier}\n`, last));
    if (ok) await act(() => addMessage(vault, { id, day }, 'ai', value));
  }

  const add = (text) => act(() => addMessage(vault, { id, day }, 'user', text));

  /** Gives `{ ok }` once the message is stored. The reply follows in its own time. */
  async function send(text) {
    // With the quota spent, a person who writes on is told so only once.
    const wasTold = ai.left === 0 && knowsQuotaIsSpent.current;
    knowsQuotaIsSpent.current = ai.left === 0;
    const { ok, value } = await add(text);
    if (ok && ai.isAvailable && !wasTold) reply(value.result);
    return { ok };
  }

  async function makeEntry({ signal }) {
    const chat = await loadChat(vault, { id, day });
    const ownWords = ownWordsOf(chat.unused);
    const canUseAi = ai.isAvailable && ai.left > 0;
    // Without the model's help, the person's own messages are the draft.
    const { value: [text] = [ownWords] } = canUseAi
      ? await ai.run(({ askEachOf }) => askEachOf(INSTRUCTIONS.chatEntry, [ownWords]))
      : {};
    stopIfCancelled(signal);
    const { ok, value: entryId } = await act(() => makeEntryFromChat(vault, chat, text, clock.now()));
    if (ok) screens.replace('EntryEditor', { id: entryId, isJustMade: true });
  }

  return {
    query,
    ai,
    add,
    send,
    reply: () => reply(query.data),
    makeEntry: () => making.run(makeEntry),
    isMakingEntry: making.isRunning,
    isBusy: making.isRunning || ai.job.isRunning,
  };
}
