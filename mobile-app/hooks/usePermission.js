import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceProvider.jsx';
import { useAppState } from './useAppState.js';

/**
 * `ensure()` asks for a permission if it has to, and gives true once it is granted.
 * Show `<PermissionPrompt name />` where the feature would be: it appears only after a refusal.
 */
export function usePermission(name) {
  const { permissions } = useDevice();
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

  return { ensure, isGranted: status === 'granted', isDenied: status === 'denied' };
}
