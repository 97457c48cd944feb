import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, CoverPage, Points } from '../../../components/index.js';
import { useBackButton, useJob } from '../../../hooks/index.js';
import { useTurnLockOn } from '../../lock/index.js';

const PROMISES = { local: Smartphone, encrypted: KeyRound, backups: Archive };

/**
 * The first launch. `onStart({ restoring })` makes the device key and opens the app.
 * Someone who starts over after a lost key has a `knownIntent`, and is only offered the lock.
 */
export function WelcomeScreen({ knownIntent = null, onStart }) {
  const { t } = useTranslation();
  const [intent, setIntent] = useState(knownIntent);
  useBackButton(intent !== null, () => setIntent(null));
  if (intent) return <LockOffer onDone={() => onStart(intent)} />;

  const points = Object.entries(PROMISES).map(([name, icon]) => ({
    icon,
    title: t(`onboarding.promises.${name}.title`),
    message: t(`onboarding.promises.${name}.message`),
  }));
  return (
    <CoverPage
      title={t('onboarding.title')}
      message={t('onboarding.message')}
      footer={
        <>
          <ActionButton label={t('onboarding.start')} onPress={() => setIntent({ restoring: false })} />
          <ActionButton
            variant="plain"
            label={t('onboarding.restore')}
            onPress={() => setIntent({ restoring: true })}
          />
        </>
      }
    >
      <Points points={points} />
    </CoverPage>
  );
}

function LockOffer({ onDone }) {
  const { t } = useTranslation();
  const turnLockOn = useTurnLockOn();
  const job = useJob();
  const finish = (withLock) => job.run(async () => (!withLock || (await turnLockOn())) && onDone());
  return (
    <CoverPage
      icon={ScanFace}
      title={t('onboarding.lock.title')}
      message={t('onboarding.lock.message')}
      footer={
        <>
          <ActionButton label={t('onboarding.lock.turnOn')} disabled={job.isRunning} onPress={() => finish(true)} />
          <ActionButton
            variant="plain"
            label={t('common.notNow')}
            disabled={job.isRunning}
            onPress={() => finish(false)}
          />
        </>
      }
    />
  );
}
