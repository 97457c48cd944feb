import { useState } from 'react';

import { bankNotifications } from '../standIns/index.js';
import { createKnob } from '../standIns/knob.js';
import { Choice, Group } from './controls.jsx';

const { apps, knobs } = bankNotifications;
const sender = createKnob(apps[0].name);

export function BankControls() {
  const [text, setText] = useState('You spent $4.75 at Fernwood Coffee.');
  const [last, setLast] = useState(null);

  const deliver = (notification) => setLast({ notification, wasTaken: bankNotifications.post(notification) });
  function send() {
    const { id, name } = apps.find((app) => app.name === sender.get());
    deliver({ appId: id, title: name, text, key: crypto.randomUUID(), postedAt: Date.now() });
  }

  return (
    <Group title="Bank notifications">
      <Choice label="This phone is" knob={knobs.phone} values={['Android', 'iPhone']} />
      <Choice label="Notification access" knob={knobs.access} values={['undetermined', 'granted', 'denied']} />
      <Choice label="Posted by" knob={sender} values={apps.map(({ name }) => name)} />
      <textarea
        aria-label="The notification’s text"
        rows={3}
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      <button onClick={send}>Send a notification</button>
      <button disabled={!last} onClick={() => deliver(last.notification)}>
        Deliver it again
      </button>
      {last && (
        <div>{last.wasTaken ? 'The listener took it.' : 'Not read: detection is off, or that app is not chosen.'}</div>
      )}
    </Group>
  );
}
