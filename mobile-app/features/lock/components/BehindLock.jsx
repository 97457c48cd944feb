import { useState } from 'react';

import { Dormant } from '../../../components/index.js';
import { UnlockScreen } from '../screens/UnlockScreen.jsx';
import { useLock } from './LockProvider.jsx';

/** Mounts nothing until the first unlock. After that it only hides, so drafts and recordings live on. */
export function BehindLock({ children }) {
  const { isLocked, isAway } = useLock();
  const [hasOpened, setHasOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) setHasOpened(true);
  return (
    <>
      {hasOpened && <Dormant hidden={isLocked || isAway}>{children}</Dormant>}
      {isLocked && <UnlockScreen />}
    </>
  );
}
