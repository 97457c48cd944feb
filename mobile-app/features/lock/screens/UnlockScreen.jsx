import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionButton, CoverPage, Notice } from '../../../components/index.js';
import { useAppState, useBackButton, useDevice, useLatest } from '../../../hooks/index.js';
import { useLock } from '../components/LockProvider.jsx';
import { FAILURES_BEFORE_WAIT } from '../model/index.js';

export function UnlockScreen() {
  const { t } = useTranslation();
  const { appState, backButton } = useDevice();
  const { unlock, failures, waitSeconds } = useLock();
  const ask = () => unlock(t('lock.unlockReason'));

  // The prompt itself makes the app inactive and then active, so it comes up unasked only once.
  const hasAsked = useRef(false);
  const askOnceInFront = useLatest((state) => {
    if (state !== 'active' || hasAsked.current) return;
    hasAsked.current = true;
    ask();
  });
  useAppState(askOnceInFront);
  useEffect(() => {
    Keyboard.dismiss();
    askOnceInFront(appState.current());
  }, [appState, askOnceInFront]);

  // Otherwise Android's button would close the screens that wait behind the lock.
  useBackButton(true, backButton.leaveApp);

  return (
    <CoverPage
      title={t('lock.locked')}
      message={t('lock.lockedMessage')}
      footer={<ActionButton icon={LockOpen} label={t('lock.unlock')} disabled={waitSeconds > 0} onPress={ask} />}
    >
      {failures > 0 && (
        <Notice
          tone="warning"
          message={
            waitSeconds > 0
              ? t('lock.wait', { count: waitSeconds })
              : t('lock.failed', { count: FAILURES_BEFORE_WAIT - failures })
          }
        />
      )}
    </CoverPage>
  );
}
