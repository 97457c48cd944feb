import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useFormats, useVaultQuery } from '../../../hooks/index.js';
import { loadLastSync } from '../../../services/sync/index.js';
import { useMomentWords } from './useMomentWords.js';
import { useSyncLink } from './useSyncLink.js';
import { useSyncRuns } from './useSyncRuns.js';

const ICONS = { off: CloudOff, paused: CloudAlert, syncing: RefreshCw, waiting: CloudUpload, done: CloudCheck };
const COUNT_EVERY_MS = 1000;

async function loadOutbox(vault) {
  return { ...(await vault.replica.waiting()), lastSyncAt: await loadLastSync(vault) };
}

function stateOf({ isOn, trouble, isBusy, waiting }) {
  if (!isOn) return 'off';
  if (trouble) return 'paused';
  if (isBusy) return 'syncing';
  return waiting > 0 ? 'waiting' : 'done';
}

/** How sync is doing, in words. */
export function useSyncStatus() {
  const { t } = useTranslation();
  const formats = useFormats();
  const momentWords = useMomentWords();
  const queryClient = useQueryClient();
  const { link, keyOf } = useSyncLink();
  const { records, files } = useSyncRuns();

  const isRunning = records.isFetching || files.isFetching;
  const outbox = useVaultQuery([...keyOf('outbox'), isRunning], loadOutbox, {
    refetchInterval: COUNT_EVERY_MS,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
  const { changes = 0, files: fileCount = 0, lastSyncAt } = outbox.data ?? {};
  const trouble = link.isOn && (records.failureReason ?? records.error ?? files.failureReason ?? files.error);

  const isBusy = isRunning || outbox.isPending || outbox.isPlaceholderData;
  const state = stateOf({ isOn: link.isOn, trouble, isBusy, waiting: changes + fileCount });

  const counted = (count) => ({ count, number: formats.number(count) });
  return {
    icon: ICONS[state],
    title: t(`sync.states.${state}`),
    trouble: trouble || null,
    lines: [
      lastSyncAt ? t('sync.lastSync', { when: momentWords(lastSyncAt) }) : outbox.data && t('sync.notYet'),
      changes > 0 && t('sync.changesWaiting', counted(changes)),
      fileCount > 0 && t('sync.filesWaiting', counted(fileCount)),
    ].filter(Boolean),

    /** Starts over, since a run under way may have pulled already or be waiting to retry. */
    async syncNow() {
      await queryClient.cancelQueries({ queryKey: keyOf('syncRecords') });
      if (files.failureReason) await queryClient.cancelQueries({ queryKey: keyOf('syncFiles') });
      await records.refetch();
      await queryClient.invalidateQueries({ queryKey: keyOf('account') });
    },
  };
}
