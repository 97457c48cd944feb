import { CreateKeyStep, EnterKeyStep } from '../components/KeySteps.jsx';
import { SignInSteps } from '../components/SignInSteps.jsx';
import { SyncOverview } from '../components/SyncOverview.jsx';
import { useSyncLink } from '../hooks/useSyncLink.js';

const STAGES = { signedOut: SignInSteps, createKey: CreateKeyStep, enterKey: EnterKeyStep, ready: SyncOverview };

export function SyncScreen() {
  const Stage = STAGES[useSyncLink().link.stage];
  return <Stage />;
}
