import { LaunchRecovery } from './components/LaunchRecovery.jsx';
import { RecorderHost } from './components/RecorderHost.jsx';

export default { background: [RecorderHost, LaunchRecovery] };
