import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { ActionButton, IconButton, Loaded, LoadedPage, Page } from '../../../components/index.js';
import { useFormats, useJob, useScreens, useToday, useVaultSnapshot } from '../../../hooks/index.js';
import { AiAllowance } from '../../ai/index.js';
import { ChatMessages } from '../components/ChatMessages.jsx';
import { Composer } from '../components/Composer.jsx';
import { useChat } from '../hooks/useChat.js';
import { loadChatRows } from '../services/index.js';

/** The chat with `params.id`, or else today's, unless that has already become an entry. */
export function DailyChatScreen({ route: { params } }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useVaultSnapshot(async (vault) => {
    const isWanted = (row) => (params?.id ? row.id === params.id : row.day === today && !row.hasEntry);
    return (await loadChatRows(vault)).find(isWanted) ?? { id: vault.newId(), day: today };
  });
  return (
    <LoadedPage title={t('journalAi.chat.title')} query={query}>
      {({ id, day }) => <Chat id={id} day={day} />}
    </LoadedPage>
  );
}

function Chat({ id, day }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const screens = useScreens();
  const today = useToday();
  const making = useJob();
  const { query, ai, send, reply, makeEntry } = useChat({ id, day });
  const last = query.data?.messages.at(-1);
  const hasNewWords = query.data?.unused.some(({ role }) => role === 'user');
  const openEntry = () => screens.replace('EntryEditor', { id: query.data.entryId });
  const isBusy = ai.job.isRunning || making.isRunning;
  return (
    <Page
      title={t('journalAi.chat.title')}
      subtitle={formats.relativeDay(day, today)}
      actions={
        <IconButton icon={MessagesSquare} label={t('journalAi.chat.all')} onPress={() => screens.replace('Chats')} />
      }
      footer={
        <>
          {last && (
            <ActionButton
              variant="soft"
              compact
              icon={NotebookPen}
              label={t(hasNewWords ? 'journalAi.chat.makeEntry' : 'journalAi.chat.openEntry')}
              busy={making.isRunning}
              disabled={isBusy}
              onPress={hasNewWords ? () => making.run(makeEntry) : openEntry}
            />
          )}
          <Composer disabled={isBusy} onSend={send} />
          <AiAllowance />
        </>
      }
    >
      <Loaded query={query}>
        {({ messages }) => (
          <ChatMessages messages={messages} isThinking={isBusy}>
            {last?.role === 'user' && ai.isAvailable && !isBusy && (
              <ActionButton variant="plain" compact label={t('journalAi.chat.askAgain')} onPress={reply} />
            )}
            {ai.job.isRunning && !making.isRunning && (
              <ActionButton variant="plain" compact label={t('common.cancel')} onPress={ai.job.cancel} />
            )}
          </ChatMessages>
        )}
      </Loaded>
    </Page>
  );
}
