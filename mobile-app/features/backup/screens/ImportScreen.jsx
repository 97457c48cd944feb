import { useVault } from '../../../hooks/index.js';
import { RestoreFlow } from '../components/RestoreFlow.jsx';

export function ImportScreen() {
  const vault = useVault();
  return <RestoreFlow phone="ready" getVault={async () => vault} />;
}
