export { BehindLock } from './components/BehindLock.jsx';
export { LockProvider, useConfirmIdentity, useIsLockOn, useTurnLockOn } from './components/LockProvider.jsx';
