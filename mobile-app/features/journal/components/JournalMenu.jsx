import Bell from 'lucide-react-native/icons/bell';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '../../../components/index.js';
import { useDialogs, useScreens } from '../../../hooks/index.js';
import { AiReviewSheet } from '../../ai/index.js';
import { useSummaries } from '../../journalAi/index.js';
import { ReminderRows } from './ReminderRows.jsx';

/** The tab's "More" button, with the sheets that it leads to. */
export function JournalMenu() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { open } = useScreens();
  const summaries = useSummaries();
  const [isReminderOpen, setIsReminderOpen] = useState(false);

  const openMenu = () =>
    dialogs.menu({
      title: t('common.tabs.journal'),
      actions: [
        { label: t('journal.onThisDay.title'), icon: CalendarHeart, onPress: () => open('OnThisDay') },
        { label: t('yearReview.title'), icon: PartyPopper, onPress: () => open('YearReview') },
        { label: t('journalAi.summarise'), icon: Sparkles, onPress: summaries.openMenu },
        { label: t('journal.reminder.setting'), icon: Bell, onPress: () => setIsReminderOpen(true) },
        { label: t('journalTransfer.import.title'), icon: Download, onPress: () => open('DayOneImport') },
        { label: t('journalTransfer.export.title'), icon: Share, onPress: () => open('JournalExport') },
        { label: t('trash.title'), icon: Trash, onPress: () => open('Trash', { type: 'entry' }) },
      ],
    });

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
      <AiReviewSheet ai={summaries.ai} />
      <Sheet open={isReminderOpen} title={t('journal.reminder.setting')} onClose={() => setIsReminderOpen(false)}>
        <ReminderRows />
      </Sheet>
    </>
  );
}
