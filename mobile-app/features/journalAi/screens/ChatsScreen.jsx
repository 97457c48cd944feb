import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Column, IconButton, ListRow, Loaded, Page, Row, RowList } from '../../../components/index.js';
import { useAction, useFormats, useScreens, useToday, useVault, useVaultQuery } from '../../../hooks/index.js';
import { OPENING_LENGTH } from '../model/index.js';
import { loadChatRows } from '../services/index.js';

export function ChatsScreen() {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const formats = useFormats();
  const screens = useScreens();
  const today = useToday();
  const query = useVaultQuery(['journalAi', 'chats'], loadChatRows);
  const startChat = { label: t('journalAi.chat.today'), onPress: () => screens.replace('DailyChat') };

  const renderChat = ({ id, day, opening, hasEntry }) => (
    <Row gap="none">
      <Column grow>
        <ListRow
          icon={hasEntry ? NotebookPen : MessageCircle}
          title={opening.length < OPENING_LENGTH ? opening : `${opening}…`}
          detail={[formats.relativeDay(day, today), hasEntry && t('journalAi.chat.hasEntry')]
            .filter(Boolean)
            .join(' · ')}
          trailing={null}
          onPress={() => screens.replace('DailyChat', { id })}
        />
      </Column>
      <IconButton
        variant="plain"
        icon={Trash}
        label={t('journalAi.chat.delete', { opening })}
        onPress={() => act(() => vault.remove('chat', id), t('journalAi.chat.deleted'))}
      />
    </Row>
  );
  const blank = (
    <BlankSlate
      icon={MessageCircle}
      title={t('journalAi.chat.empty.title')}
      message={t('journalAi.chat.empty.message')}
      action={startChat}
    />
  );

  return (
    <Page title={t('journalAi.chat.all')} actions={<IconButton icon={Plus} {...startChat} />}>
      <Loaded query={query}>{(rows) => <RowList rows={rows} renderRow={renderChat} blank={blank} />}</Loaded>
    </Page>
  );
}
