import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../context/DeviceProvider.jsx';
import { useDialogs } from '../context/DialogsProvider.jsx';
import { useAppState } from './useAppState.js';

/**
 * Both functions ask for the permission if they have to, and give true once it is granted.
 * - `ensureOrExplain()` is for a button. After a refusal it says why nothing happens, and offers the system's settings.
 * - `ensure()` is for a feature with room for `<PermissionPrompt name />`, which appears after a refusal.
 */
export function usePermission(name) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const dialogs = useDialogs();
  const client = useQueryClient();
  const queryKey = ['permission', name];

  const { data: status, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const fresh = await permissions.status(name);
      // Android lets us ask again after a first refusal, but it was a refusal all the same.
      return fresh === 'undetermined' && client.getQueryData(queryKey) === 'denied' ? 'denied' : fresh;
    },
  });
  useAppState((state) => state === 'active' && refetch());

  async function ensure() {
    const answer = await permissions.request(name);
    client.setQueryData(queryKey, answer);
    return answer === 'granted';
  }

  async function ensureOrExplain() {
    if (await ensure()) return true;
    const wantsSettings = await dialogs.confirm({
      title: t('common.permissionOff.title'),
      message: t(`common.permissionOff.${name}`),
      confirmLabel: t('common.openSystemSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (wantsSettings) await permissions.openSettings();
    return false;
  }

  return { ensure, ensureOrExplain, isGranted: status === 'granted', isDenied: status === 'denied' };
}
