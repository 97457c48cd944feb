import CalendarOne from 'lucide-react-native/icons/calendar-1';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useDevice, useDialogs, useFormats, useScreens, useVault } from '../../../hooks/index.js';
import { addDays, dayOf, localWallClock } from '../../../utils/dates/index.js';
import { Cancelled } from '../../../utils/errors.js';
import { dayOfItem } from '../model/schedule.js';
import { missedOccurrences, upcomingOccurrences } from '../model/series.js';
import { SCOPES } from '../model/seriesEdits.js';
import {
  completeTask,
  deleteItem,
  duplicateItem,
  editItem,
  moveOverdueToToday,
  moveToDay,
  reopenTask,
} from '../services/itemEdits.js';

const MOVES = [
  { days: 0, labelKey: 'planner.moveTo.today', icon: Sun },
  { days: 1, labelKey: 'planner.moveTo.tomorrow', icon: Sunrise },
  { days: 7, labelKey: 'planner.moveTo.nextWeek', icon: CalendarArrowUp },
];

const SCOPE_ICONS = { this: CalendarOne, following: ChevronsRight, all: Repeat };

/**
 * What a person can do to an occurrence, wherever it is shown. The object keeps its identity.
 * @param {(item: object) => void} [pickDayFor] Opens a calendar, for those who use `showMenu`.
 */
export function useItemActions(pickDayFor) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const screens = useScreens();
  const formats = useFormats();
  const { clock } = useDevice();
  return useMemo(
    () =>
      createActions({ t, vault, act, dialogs, screens, formats, pickDayFor, now: () => localWallClock(clock.now()) }),
    [t, vault, act, dialogs, screens, formats, pickDayFor, clock],
  );
}

function createActions({ t, vault, act, dialogs, screens, formats, pickDayFor, now }) {
  const dayWords = (day) => formats.relativeDay(day, dayOf(now()));

  async function askScope(item, title, scopes = SCOPES) {
    if (!item.occurrence) return 'this';
    if (scopes.length === 1) return scopes[0];
    const options = scopes.map((scope) => ({
      value: scope,
      icon: SCOPE_ICONS[scope],
      label: t(`planner.scopes.${scope}`),
    }));
    const scope = await dialogs.choose({ title, options });
    if (!scope) throw new Cancelled();
    return scope;
  }

  const askToSkip = (task, count) =>
    dialogs.confirm({
      title: t('planner.missed.title', { count }),
      message: t('planner.missed.message', { count, title: task.title }),
      confirmLabel: t('planner.missed.skip', { count }),
      cancelLabel: t('planner.missed.keep', { count }),
    });

  async function complete(task, changes) {
    const series = task.occurrence && (await vault.get('item', task.id));
    if (!series?.rrule) return completeTask(vault, task, now(), { changes });
    const missed = missedOccurrences(series, now()).filter(({ key }) => key !== task.key);
    const skipsMissed = missed.length > 0 && (await askToSkip(task, missed.length));
    const lastSettled = [task.occurrence, skipsMissed ? missed.at(-1).occurrence : ''].sort().at(-1);
    const [next] = upcomingOccurrences(series, addDays(lastSettled, 1), 1);
    return { ...(await completeTask(vault, task, now(), { skipsMissed, changes })), next };
  }

  const completedMessage = ({ next }) =>
    next ? t('planner.completedWithNext', { day: dayWords(next.occurrence) }) : t('planner.completed');

  const moveChoices = (item) => [
    ...MOVES.map((move) => ({ ...move, day: addDays(dayOf(now()), move.days) }))
      .filter(({ day }) => day !== dayOfItem(item))
      .map(({ labelKey, icon, day }) => ({ label: t(labelKey), icon, onPress: () => actions.move(item, day) })),
    { label: t('planner.moveTo.chosen'), icon: CalendarDays, onPress: () => pickDayFor(item) },
  ];

  const actions = {
    open: ({ id, occurrence }) => screens.open('ItemEditor', { id, occurrence }),

    /** Any `changes` that the editor holds are stored with it. */
    toggleDone: (task, changes) =>
      task.done
        ? act(() => reopenTask(vault, task, changes), t('planner.reopened'))
        : act(() => complete(task, changes), completedMessage),

    /** Asks how much of a repeat to change. It throws, so run it inside `act` or a form's Save. */
    edit: async (item, fields, scopes) =>
      editItem(vault, item, fields, await askScope(item, t('planner.scopeTitles.edit'), scopes)),

    remove: (item) =>
      act(
        async () => deleteItem(vault, item, await askScope(item, t('planner.scopeTitles.delete'))),
        t(`planner.deleted.${item.kind}`),
      ),

    duplicate: (item) => act(() => duplicateItem(vault, item), t('planner.duplicated')),

    move: (item, day) => act(() => moveToDay(vault, item, day, now()), t('planner.movedTo', { when: dayWords(day) })),

    moveToToday: (tasks) =>
      act(() => moveOverdueToToday(vault, tasks, now()), t('planner.movedToToday', { count: tasks.length })),

    showMenu: (item) =>
      dialogs.menu({
        title: item.title,
        actions: [
          ...(item.done ? [] : moveChoices(item)),
          { label: t('common.duplicate'), icon: Copy, onPress: () => actions.duplicate(item) },
          { label: t('common.delete'), icon: Trash, danger: true, onPress: () => actions.remove(item) },
        ],
      }),
  };
  return actions;
}
