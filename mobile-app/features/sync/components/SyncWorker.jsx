import { useQueryClient } from '@tanstack/react-query';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useLatest, useOffer, useSetting, useVault } from '../../../hooks/index.js';
import { syncLinkSetting } from '../../../services/sync/index.js';
import { useConflicts } from '../hooks/useConflicts.js';
import { useSyncRuns } from '../hooks/useSyncRuns.js';

/** Long enough for a burst of edits to go as one push. */
const SETTLE_MS = 1500;
const JOIN_ANY_RUN = { cancelRefetch: false };

export function SyncWorker() {
  const [{ stage, isOn, sessionId }] = useSetting(syncLinkSetting);
  return stage === 'ready' && isOn && <Running key={sessionId} sessionId={sessionId} />;
}

function Running({ sessionId }) {
  const queryClient = useQueryClient();
  const { records, files } = useSyncRuns({ drives: true });
  useEffect(() => () => void queryClient.cancelQueries({ queryKey: ['sync', sessionId] }), [queryClient, sessionId]);

  useAppState((state) => state === 'active' && records.refetch(JOIN_ANY_RUN));

  const isRunning = records.isFetching;
  useAfterChanges(async () => {
    // A run that is under way may already have read the outbox.
    if (isRunning) await records.refetch(JOIN_ANY_RUN);
    await records.refetch(JOIN_ANY_RUN);
  });

  const lastRunAt = Math.max(records.dataUpdatedAt, records.errorUpdatedAt);
  const syncFiles = files.refetch;
  useEffect(() => void (lastRunAt > 0 && syncFiles(JOIN_ANY_RUN)), [lastRunAt, syncFiles]);

  useSignInRequest(records.error?.reason === 'signedOut');
  useConflictNews();
  return null;
}

/** Calls `drain` once the vault has been quiet for a moment, if anything is waiting. */
function useAfterChanges(drain) {
  const vault = useVault();
  const drainLatest = useLatest(drain);
  useEffect(() => {
    let timer;
    const drainIfWaiting = () =>
      vault.replica.waiting().then(({ changes }) => changes > 0 && drainLatest(), console.warn);
    const stopListening = vault.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(drainIfWaiting, SETTLE_MS);
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [vault, drainLatest]);
}

function useSignInRequest(isSignedOut) {
  const { t } = useTranslation();
  const offer = useOffer();
  useEffect(() => {
    if (isSignedOut)
      offer({ message: t('sync.signInAgainRequest'), isError: true, label: t('sync.signIn.confirm'), screen: 'Sync' });
  }, [isSignedOut, offer, t]);
}

/** Tells of each losing edit once, as it arrives. */
function useConflictNews() {
  const { t } = useTranslation();
  const offer = useOffer();
  const conflicts = useConflicts().data;
  const known = useRef(null);
  useEffect(() => {
    if (!conflicts) return;
    const count = known.current ? conflicts.filter(({ id }) => !known.current.has(id)).length : 0;
    known.current = new Set([...(known.current ?? []), ...conflicts.map(({ id }) => id)]);
    if (count === 0) return;
    offer({
      message: t('sync.conflicts.count', { count }),
      icon: GitCompareArrows,
      label: t('sync.conflicts.review'),
      screen: 'Conflicts',
    });
  }, [conflicts, offer, t]);
}
