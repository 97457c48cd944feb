import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  BlankSlate,
  Ghosts,
  IconButton,
  Loaded,
  Page,
  PageScroll,
  Sheet,
} from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { useJournalTransfer } from '../../journalTransfer/index.js';
import { ReminderRows } from '../components/ReminderRows.jsx';
import { JournalViews } from '../components/views/JournalViews.jsx';
import { useJournalMenu } from '../hooks/useJournalMenu.js';
import { useJournalQuery } from '../hooks/useJournalQuery.js';
import { loadWrittenDays } from '../services/index.js';

export function JournalScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const query = useJournalQuery(['days'], loadWrittenDays);
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const openMenu = useJournalMenu({ onReminder: () => setIsReminderOpen(true) });
  const write = () => screens.open('EntryEditor');
  return (
    <Page
      title={t('common.tabs.journal')}
      actions={
        <>
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
          <IconButton variant="filled" icon={SquarePen} label={t('journal.new')} onPress={write} />
        </>
      }
    >
      <Loaded query={query} ghost={<Ghosts count={4} cardHeight={128} />}>
        {(days) => (days.length > 0 ? <JournalViews writtenDays={days} /> : <FirstPage onWrite={write} />)}
      </Loaded>
      <Sheet open={isReminderOpen} title={t('journal.reminder.setting')} onClose={() => setIsReminderOpen(false)}>
        <ReminderRows />
      </Sheet>
    </Page>
  );
}

function FirstPage({ onWrite }) {
  const { t } = useTranslation();
  const transfer = useJournalTransfer();
  return (
    <PageScroll>
      <BlankSlate
        icon={BookOpen}
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
        action={{ label: t('journal.empty.action'), onPress: onWrite }}
      >
        <ActionButton variant="plain" label={t('journalTransfer.import.title')} onPress={transfer.importFromDayOne} />
      </BlankSlate>
    </PageScroll>
  );
}
