import { recorder } from '../standIns/index.js';
import { Group, Toggle } from './controls.jsx';

export function MediaControls() {
  return (
    <Group title="Voice memos">
      <Toggle label="A call is under way" knob={recorder.isOnCall} />
      <p>Reload during a recording to see it recovered.</p>
    </Group>
  );
}
