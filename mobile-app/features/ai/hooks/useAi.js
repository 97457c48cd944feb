import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDevice,
  useDialogs,
  useJob,
  usePerk,
  useScreens,
  useSetting,
  useToday,
  useVault,
} from '../../../hooks/index.js';
import { actionsLeft, aiUseSetting, FREE_ACTIONS_A_DAY } from '../model/index.js';
import { runAiAction } from '../services/index.js';

/** Whether this phone has AI, how many actions are `left` today, and both of those in `words`. */
export function useAiStatus() {
  const { t } = useTranslation();
  const { aiEngine } = useDevice();
  const [use] = useSetting(aiUseSetting);
  const today = useToday();
  const { data, isError } = useQuery({
    queryKey: ['ai', 'available'],
    queryFn: () => aiEngine.available(),
    staleTime: 0,
  });
  const left = usePerk('unlimitedAi') ? Infinity : actionsLeft(use, today);
  const isAvailable = data !== false && !isError;
  const allowance = left === Infinity ? t('ai.unlimited') : t('ai.left', { left, limit: FREE_ACTIONS_A_DAY });
  return { isAvailable, left, words: isAvailable ? allowance : t('ai.unavailable') };
}

/**
 * On-device AI, through the one quota. `work` receives `{ ask, askEachOf }`.
 * - `run(work)` gives `{ ok, value }`.
 * - `review({ title, work, onKeep, keepLabel, canKeep?, render? })` runs it in `<AiReviewSheet ai />`, where
 *   the person keeps or discards the result.
 * - `menu({ title, actions })` offers AI actions under the number left.
 * - `offer(action)` marks one action of another menu with the same.
 */
export function useAi() {
  const { t } = useTranslation();
  const { aiEngine, clock } = useDevice();
  const vault = useVault();
  const dialogs = useDialogs();
  const screens = useScreens();
  const job = useJob();
  const status = useAiStatus();
  const [inReview, setInReview] = useState(null);
  const isAsking = useRef(false);
  const isSpent = status.isAvailable && status.left === 0;

  async function sayQuotaIsSpent() {
    const wantsPremium = await dialogs.confirm({
      title: t('ai.spent.title'),
      message: t('ai.spent.message', { limit: FREE_ACTIONS_A_DAY }),
      confirmLabel: t('premium.see'),
      cancelLabel: t('common.notNow'),
    });
    if (wantsPremium) screens.open('Premium');
    return { ok: false };
  }

  const run = (work) =>
    isSpent ? sayQuotaIsSpent() : job.run((controls) => runAiAction({ vault, aiEngine, clock }, work, controls));

  async function review({ work, ...details }) {
    if (isAsking.current) return;
    isAsking.current = true;
    if (!isSpent) setInReview(details);
    const { ok, value } = await run(work);
    isAsking.current = false;
    setInReview(ok ? { ...details, result: value } : null);
  }

  const offer = (action) => ({ ...action, disabled: !status.isAvailable, detail: status.words });

  const menu = ({ title, actions }) =>
    dialogs.menu({
      title,
      message: status.isAvailable && status.words,
      actions: actions.filter(Boolean).map((action) => (status.isAvailable ? action : offer(action))),
    });

  return { ...status, job, run, review, menu, offer, inReview, endReview: () => setInReview(null) };
}
