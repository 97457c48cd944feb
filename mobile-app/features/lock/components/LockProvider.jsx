import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useAppState, useDevice } from '../../../hooks/index.js';
import { AppError } from '../../../utils/errors.js';

const Lock = createContext(null);

export function LockProvider({ lock, children }) {
  const { screenPrivacy } = useDevice();
  const isOn = useSyncExternalStore(lock.subscribe, () => lock.current().isOn);
  useAppState(lock.noteAppState);
  useEffect(() => void screenPrivacy.set(isOn), [screenPrivacy, isOn]);
  return <Lock value={lock}>{children}</Lock>;
}

/** The lock's state, with its actions: see `openLock`. */
export function useLock() {
  const lock = useContext(Lock);
  return { ...lock, ...useSyncExternalStore(lock.subscribe, lock.current) };
}

export const useIsLockOn = () => useLock().isOn;

/** Gives `async () => boolean`: has the owner just shown that it is them? With the lock off, yes. */
export function useConfirmIdentity() {
  const { t } = useTranslation();
  const { confirm } = useContext(Lock);
  return () => confirm(t('lock.confirmReason'));
}

/** Gives `async () => boolean`, and tells the person if their phone has no passcode to lock with. */
export function useTurnLockOn() {
  const { t } = useTranslation();
  const act = useAction();
  const { turnOn } = useContext(Lock);

  async function attempt() {
    const outcome = await turnOn(t('lock.confirmReason'));
    if (outcome === 'unprotected') throw new AppError('lock.needsPasscode');
    if (outcome === 'failed') throw new AppError('lock.notTurnedOn');
    return outcome === 'passed';
  }

  return async () => Boolean((await act(attempt)).value);
}
