import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { ActionButton, BlankSlate, Ghosts, IconButton, Loaded, Page, PageScroll } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { OtherStarts } from '../components/home/OtherStarts.jsx';
import { JournalMenu } from '../components/JournalMenu.jsx';
import { JournalViews } from '../components/views/JournalViews.jsx';
import { useJournalQuery } from '../hooks/useJournalQuery.js';
import { loadWrittenDays } from '../services/index.js';

export function JournalScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const query = useJournalQuery(['days'], loadWrittenDays);
  const write = () => screens.open('EntryEditor');
  const actions = (
    <>
      <JournalMenu />
      <IconButton icon={SquarePen} label={t('journal.new')} onPress={write} />
    </>
  );
  return (
    <Page title={t('common.tabs.journal')} actions={actions}>
      <Loaded query={query} ghost={<Ghosts count={4} cardHeight={128} />}>
        {(days) => (days.length > 0 ? <JournalViews writtenDays={days} /> : <FirstPage onWrite={write} />)}
      </Loaded>
    </Page>
  );
}

function FirstPage({ onWrite }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <PageScroll gap="sm">
      <BlankSlate
        icon={BookOpen}
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
        action={{ label: t('journal.empty.action'), onPress: onWrite }}
      />
      <OtherStarts />
      <ActionButton
        variant="soft"
        compact
        icon={Download}
        label={t('journalTransfer.import.title')}
        onPress={() => screens.open('DayOneImport')}
      />
    </PageScroll>
  );
}
