import { useCallback, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { Overlays } from '../components/sheets/Overlays.jsx';
import { EraseProvider } from '../context/EraseProvider.jsx';
import { BehindLock, LockProvider } from '../features/lock/index.js';
import { ErasingScreen, LockOfferScreen, Onboarding } from '../features/onboarding/index.js';
import { useDevice } from '../hooks/index.js';
import { createVault, draftVault, inspectVault, openVault, withCutOff } from '../services/vault/index.js';
import { OpenApp } from './OpenApp.jsx';
import { recordTypes } from './recordTypes.js';
import { eraseEverything, eraseTraces, startUp } from './startUp.js';

/**
 * Decides what comes first: onboarding, the way back from a lost key, or the lock and then the app.
 * The first two end in an `arrival`, at which the lock is offered.
 */
export function Launch() {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const platform = useMemo(() => ({ ...device, recordTypes }), [device]);
  const [found, setFound] = useState(null);
  const lookAgain = useCallback(() => startUp(platform).then(setFound, showBoundary), [platform, showBoundary]);
  useEffect(() => void lookAgain(), [lookAgain]);
  if (!found) return null;
  if (found.status === 'erasing') return <ErasingScreen />;

  const { status, lock, arrival, firstScreen } = found;
  const arrive = async (details) => setFound({ ...(await startUp(platform)), arrival: details });

  async function enter() {
    if (status === 'new') await createVault(platform);
    setFound({ status: 'ready', lock, firstScreen: arrival.firstScreen });
  }

  async function lookForKey() {
    const isBack = (await inspectVault(platform)) === 'ready';
    if (isBack) await lookAgain();
    return isBack;
  }

  async function startOver() {
    if (await lookForKey()) return;
    await eraseEverything(platform);
    await arrive({});
  }

  async function finishRestore(restored) {
    await Promise.allSettled(eraseTraces(platform));
    await arrive({ restored }).catch(showBoundary);
  }

  function erase(cutOff) {
    setFound({ status: 'erasing' });
    cutOff()
      .then(() => eraseEverything(platform))
      .then(lookAgain, showBoundary);
  }

  return (
    <LockProvider lock={lock}>
      {status === 'ready' && !arrival ? (
        <BehindLock>
          <VaultOpener platform={platform} firstScreen={firstScreen} onErase={erase} />
        </BehindLock>
      ) : (
        <Overlays>
          {arrival ? (
            <LockOfferScreen restored={arrival.restored} onBack={lookAgain} onDone={enter} />
          ) : (
            <Onboarding
              phone={status}
              getDraftVault={() => draftVault(platform)}
              onStart={(details) => setFound({ ...found, arrival: details })}
              onLookForKey={lookForKey}
              onStartOver={startOver}
              onRestored={finishRestore}
            />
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
