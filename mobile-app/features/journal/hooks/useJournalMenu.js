import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDialogs, useScreens } from '../../../hooks/index.js';
import { useJournalTransfer } from '../../journalTransfer/index.js';

/** Gives `openMenu()`, for the tab's header. */
export function useJournalMenu({ onReminder }) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { open } = useScreens();
  const transfer = useJournalTransfer();
  return () =>
    dialogs.menu({
      title: t('common.tabs.journal'),
      actions: [
        { label: t('journal.chat'), icon: MessageCircle, onPress: () => open('DailyChat') },
        { label: t('yearReview.title'), icon: PartyPopper, onPress: () => open('YearReview') },
        { label: t('journal.reminder.setting'), icon: Bell, onPress: onReminder },
        { label: t('journalTransfer.import.title'), icon: Download, onPress: transfer.importFromDayOne },
        { label: t('journalTransfer.export.title'), icon: Share, onPress: transfer.exportJournal },
        { label: t('trash.title'), icon: Trash, onPress: () => open('Trash', { type: 'entry' }) },
      ],
    });
}
