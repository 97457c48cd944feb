import './homeScreen.css';

import { notifications } from '../standIns/index.js';
import { Group, useKnob } from './controls.jsx';

const MOST_SHOWN = 3;

export function ReminderControls() {
  const delivered = useKnob(notifications.delivered);
  const pending = useKnob(notifications.pending);
  return (
    <Group title="Notifications">
      <Banners heading={`${delivered.length} delivered`} list={delivered} />
      <Banners heading={`${pending.length} pending`} list={pending} />
    </Group>
  );
}

function Banners({ heading, list }) {
  return (
    <div>
      {heading}
      {list.slice(0, MOST_SHOWN).map((notification) => (
        <button key={notification.id} className="banner" onClick={() => notifications.tap(notification)}>
          <small>{notification.at.replace('T', ' ')}</small>
          <b>{notification.title}</b>
          {notification.body}
        </button>
      ))}
    </div>
  );
}
