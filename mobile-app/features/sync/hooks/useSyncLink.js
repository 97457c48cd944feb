import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDevice, useSetting, useVault } from '../../../hooks/index.js';
import { createSyncAccount, syncLinkSetting } from '../../../services/sync/index.js';

/** Where this phone stands (`link`), the ways to change that (`account`), and the session's one client. */
export function useSyncLink() {
  const vault = useVault();
  const device = useDevice();
  const queryClient = useQueryClient();
  const [link] = useSetting(syncLinkSetting);

  return useMemo(() => {
    const account = createSyncAccount(vault, device);
    const keyOf = (name) => ['sync', link.sessionId, name];
    const getClient = () =>
      queryClient.ensureQueryData({ queryKey: keyOf('client'), queryFn: account.openClient, gcTime: Infinity });
    return { link, account, keyOf, getClient };
  }, [vault, device, queryClient, link]);
}
