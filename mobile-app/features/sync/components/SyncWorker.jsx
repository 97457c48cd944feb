import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useLatest, useScreens, useSetting, useSnackbar, useVault } from '../../../hooks/index.js';
import { syncLinkSetting } from '../../../services/sync/index.js';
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
  const show = useSnackbar();
  const screens = useScreens();
  const ask = useLatest(() =>
    show({
      message: t('sync.trouble.signedOut'),
      action: { label: t('sync.signIn.confirm'), onPress: () => screens.open('Sync') },
    }),
  );
  useEffect(() => void (isSignedOut && ask()), [isSignedOut, ask]);
}
