import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useBackButton, useNow, useSnackbar, useVault } from '../../../hooks/index.js';
import { dayOf } from '../../../utils/dates/index.js';
import { planDay, tasksLeftOver, tasksToPlan } from '../model/dayPlan.js';
import { fieldsAt } from '../model/daySpans.js';
import { rescheduleAll } from '../services/itemEdits.js';
import { useListedQuery } from './usePlannerData.js';

const NONE = [];

/** Plan my day. Nothing is stored until `accept`. `propose(onProposed)` tells the minute of the first task. */
export function useDayPlan({ day, items, wakingHours }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const tell = useSnackbar();
  const now = useNow();
  const listed = useListedQuery().data ?? NONE;
  const [draft, setDraft] = useState(null);
  const [adjustedTask, adjust] = useState(null);
  const spans = draft?.day === day ? draft.spans : null;
  const drop = () => setDraft(null);
  useBackButton(Boolean(spans), drop);

  // From what is stored now, so a task that is done or moved meanwhile leaves the plan.
  const tasks = useMemo(() => (spans ? tasksToPlan(items, listed, draft.madeAt) : NONE), [spans, draft, items, listed]);
  const proposals = useMemo(
    () => tasks.filter(({ key }) => spans[key]).map((item) => ({ item, span: spans[item.key] })),
    [tasks, spans],
  );

  const leftOver = useMemo(
    () => (day === dayOf(now) ? tasksLeftOver(items, listed, now) : NONE),
    [day, items, listed, now],
  );
  const moveOf = ({ item, span }) => ({ item, fields: fieldsAt(item, day, span) });

  function propose(onProposed) {
    const waiting = tasksToPlan(items, listed, now);
    if (waiting.length === 0) return tell({ message: t('timeline.plan.nothing') });
    const planned = planDay(waiting, items, wakingHours, now);
    setDraft({ day, madeAt: now, spans: planned });
    const starts = Object.values(planned).map(({ start }) => start);
    return starts.length > 0 && onProposed(Math.min(...starts));
  }

  async function accept() {
    const moves = proposals.map(moveOf);
    drop();
    const { ok } = await act(
      () => rescheduleAll(vault, moves, now),
      t('timeline.plan.accepted', { count: moves.length }),
    );
    if (!ok) setDraft(draft);
  }

  return {
    isOpen: Boolean(spans),
    leftOver,
    /** Stores a time for one task that was left over, with no plan. */
    catchUp: (item, span) => rescheduleAll(vault, [moveOf({ item, span })], now),
    proposals,
    unplaced: tasks.filter(({ key }) => !spans[key]),
    // Not those that the person left out, whose span is null.
    crowdedOut: tasks.filter(({ key }) => !(key in spans)),
    adjusted: proposals.find(({ item }) => item.key === adjustedTask?.key),
    holds: (item) => tasks.some(({ key }) => key === item.key),
    place: (item, span) => setDraft({ ...draft, spans: { ...spans, [item.key]: span } }),
    adjust,
    propose,
    accept,
    drop,
  };
}
