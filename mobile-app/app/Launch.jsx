import { useCallback, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { Overlays } from '../components/sheets/Overlays.jsx';
import { EraseProvider } from '../context/EraseProvider.jsx';
import { BehindLock, LockProvider } from '../features/lock/index.js';
import { LostKeyScreen, WelcomeScreen } from '../features/onboarding/index.js';
import { useDevice } from '../hooks/index.js';
import { withCutOff } from '../services/vault/erase.js';
import { createVault, inspectVault, openVault } from '../services/vault/index.js';
import { OpenApp } from './OpenApp.jsx';
import { recordTypes } from './recordTypes.js';
import { eraseEverything, startUp } from './startUp.js';

/** Decides what comes first: onboarding, the way back from a lost key, or the lock and then the app. */
export function Launch() {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const platform = useMemo(() => ({ ...device, recordTypes }), [device]);
  const [found, setFound] = useState(null);
  const lookAgain = useCallback(() => startUp(platform).then(setFound, showBoundary), [platform, showBoundary]);
  useEffect(() => void lookAgain(), [lookAgain]);
  if (!found) return null;

  async function start({ restoring }) {
    await createVault(platform);
    setFound({ ...found, status: 'ready', firstScreen: restoring && 'ImportBackup' });
  }

  async function startOver(intent) {
    if ((await inspectVault(platform)) === 'ready') return lookAgain();
    await eraseEverything(platform);
    return setFound({ ...(await startUp(platform)), intent });
  }

  function erase(cutOff) {
    setFound(null);
    cutOff()
      .then(() => eraseEverything(platform))
      .then(lookAgain, showBoundary);
  }

  return (
    <LockProvider lock={found.lock}>
      {found.status === 'ready' ? (
        <BehindLock>
          <VaultOpener platform={platform} firstScreen={found.firstScreen} onErase={erase} />
        </BehindLock>
      ) : (
        <Overlays>
          {found.status === 'new' ? (
            <WelcomeScreen knownIntent={found.intent} onStart={start} />
          ) : (
            <LostKeyScreen onRetry={lookAgain} onStartOver={startOver} />
          )}
        </Overlays>
      )}
    </LockProvider>
  );
}

function VaultOpener({ platform, firstScreen, onErase }) {
  const { showBoundary } = useErrorBoundary();
  const [{ database, cutOff }] = useState(() => withCutOff(platform.database));
  const [vault, setVault] = useState(null);
  useEffect(
    () => void openVault({ ...platform, database }).then(setVault, showBoundary),
    [platform, database, showBoundary],
  );
  return (
    <EraseProvider onErase={() => onErase(cutOff)}>
      {vault && <OpenApp vault={vault} firstScreen={firstScreen} />}
    </EraseProvider>
  );
}
