import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { Overlays } from '../components/sheets/Overlays.jsx';
import { WelcomeScreen } from '../features/onboarding/index.js';
import { useDevice } from '../hooks/index.js';
import { createVault, inspectVault, openVault } from '../services/vault/index.js';
import { OpenApp } from './OpenApp.jsx';
import { recordTypes } from './recordTypes.js';

/** Decides what comes first: onboarding, or the app on its open vault. */
export function Launch() {
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const platform = useMemo(() => ({ ...device, recordTypes }), [device]);
  const [vault, setVault] = useState(undefined);

  useEffect(() => {
    inspectVault(platform)
      .then((status) => (status === 'new' ? null : openVault(platform)))
      .then(setVault, showBoundary);
  }, [platform, showBoundary]);

  if (vault === undefined) return null;
  if (vault) return <OpenApp vault={vault} />;
  return (
    <Overlays>
      <WelcomeScreen onStart={async () => setVault(await createVault(platform))} />
    </Overlays>
  );
}
