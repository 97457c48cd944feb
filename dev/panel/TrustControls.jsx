import { authenticator, billing, keyStore } from '../standIns/index.js';
import { Choice, Group, Toggle } from './controls.jsx';

export function TrustControls() {
  return (
    <Group title="Keys and the store">
      <Toggle label="Phone has a passcode" knob={authenticator.hasPasscode} />
      <Choice label="Key store (then reload)" knob={keyStore.health} values={['working', 'busy', 'wiped']} />
      <Choice
        label="Next purchase is"
        knob={billing.nextAnswer}
        values={['owned', 'pending', 'cancelled', 'offline', 'failed']}
      />
      <Choice label="The store’s record" knob={billing.purchase} values={['none', 'pending', 'owned']} />
    </Group>
  );
}
