import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';

import { useDevice, useFormats, useSnackbar, useToday, useVault } from '../../../hooks/index.js';
import { addDays, addMonths, firstDayOf, lastDayOf, monthOf, startOfWeek } from '../../../utils/dates/index.js';
import { AppError } from '../../../utils/errors.js';
import { useAi } from '../../ai/index.js';
import { blankEntry } from '../../journal/model/index.js';
import { loadEntriesBetween, saveEntry } from '../../journal/services/index.js';
import { datedTextOf, INSTRUCTIONS, paragraphsOf } from '../model/index.js';

/** Summaries of a stretch of the journal. One that is kept becomes an entry. Render `<AiReviewSheet ai={ai} />`. */
export function useSummaries() {
  const { t } = useTranslation();
  const { clock, locale } = useDevice();
  const vault = useVault();
  const formats = useFormats();
  const show = useSnackbar();
  const today = useToday();
  const ai = useAi();

  const summarise = (title, from, to) =>
    ai.review({
      title,
      keepLabel: t('journalAi.keepAsEntry'),
      async work({ ask }) {
        const text = datedTextOf(await loadEntriesBetween(vault, from, to));
        if (!text) throw new AppError('journalAi.nothingToSummarise');
        return ask(INSTRUCTIONS.periodSummary, text);
      },
      async onKeep(summary) {
        const heading = { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: title }] };
        const body = { type: 'doc', content: [heading, ...paragraphsOf(summary)] };
        await saveEntry(vault, { ...blankEntry({ id: vault.newId(), now: clock.now() }), body });
        show({ message: t('journalAi.kept') });
      },
    });

  function weekAction(labelKey, weeksAgo) {
    const from = addDays(startOfWeek(today, locale.firstWeekday), -7 * weeksAgo);
    const title = t('journalAi.weekOf', { day: formats.day(from, 'short') });
    return { label: t(labelKey), icon: CalendarRange, onPress: () => summarise(title, from, addDays(from, 6)) };
  }

  function monthAction(monthsAgo) {
    const month = addMonths(monthOf(today), -monthsAgo);
    const label = formats.month(month);
    return { label, icon: CalendarDays, onPress: () => summarise(label, firstDayOf(month), lastDayOf(month)) };
  }

  const openMenu = () =>
    ai.menu({
      title: t('journalAi.summarise'),
      actions: [
        weekAction('journalAi.thisWeek', 0),
        weekAction('journalAi.lastWeek', 1),
        ...[0, 1, 2].map(monthAction),
      ],
    });

  return { ai, openMenu, summarise };
}
