import { useTranslation } from 'react-i18next';

import { useRepeatWords } from '../../../components/repeats/index.js';
import { useDevice, useFormats, useToday } from '../../../hooks/index.js';
import { dayOf } from '../../../utils/dates/index.js';
import { createMoneyFormats } from '../../../utils/money/index.js';

/** Gives `(kind, value, record)` words for one side of a difference. */
export function useValueWords() {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const formats = useFormats();
  const today = useToday();
  const repeatWords = useRepeatWords();

  const writers = {
    text: (text) => text,
    document: (text) => text || t('sync.conflicts.noOwnText'),
    checklist: (steps) =>
      steps.map(({ text, done }) => (done ? t('sync.conflicts.doneStep', { text }) : text)).join('\n'),
    money: (minor, { currency }) => createMoneyFormats({ currency, locale: locale.tag }).exact(minor),
    day: (day) => day && formats.relativeDay(day, today),
    moment: (moment, { allDay }) =>
      moment && (allDay ? writers.day(dayOf(moment)) : formats.relativeMoment(moment, today)),
    repeat: (rule) => rule && repeatWords(rule),
    priority: (priority) => t(`planner.priorities.${priority}`),
    mood: (mood) => mood && t(`journal.moods.${mood}`),
    flag: (isSet) => t(isSet ? 'sync.conflicts.yes' : 'sync.conflicts.no'),
    count: (count) => formats.number(count),
  };
  return (kind, value, record) => writers[kind](value, record) || t('common.none');
}
