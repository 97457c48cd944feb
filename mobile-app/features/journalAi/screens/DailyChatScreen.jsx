import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { ActionButton, IconButton, Loaded, LoadedPage, Page } from '../../../components/index.js';
import { useFormats, useScreens, useToday, useVaultSnapshot } from '../../../hooks/index.js';
import { ChatFoot } from '../components/ChatFoot.jsx';
import { ChatMessages } from '../components/ChatMessages.jsx';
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
  const chat = useChat({ id, day });
  const { query, ai, isBusy } = chat;
  return (
    <Page
      title={t('journalAi.chat.title')}
      subtitle={formats.relativeDay(day, today)}
      actions={
        <IconButton icon={MessagesSquare} label={t('journalAi.chat.all')} onPress={() => screens.replace('Chats')} />
      }
      footer={<ChatFoot chat={chat} />}
    >
      <Loaded query={query}>
        {({ messages }) => (
          <ChatMessages messages={messages} isThinking={isBusy}>
            {messages.at(-1)?.role === 'user' && ai.isAvailable && !isBusy && (
              <ActionButton variant="plain" compact label={t('journalAi.chat.askAgain')} onPress={chat.reply} />
            )}
            {isBusy && !chat.isMakingEntry && (
              <ActionButton variant="plain" compact label={t('common.cancel')} onPress={ai.job.cancel} />
            )}
          </ChatMessages>
        )}
      </Loaded>
    </Page>
  );
}
