import { appState, backButton, disk, permissions, textScale } from '../standIns/index.js';
import { Choice, Group, Toggle } from './controls.jsx';

const SAMPLES = ['empty', 'week', 'decade'];

export function PhoneControls() {
  return (
    <>
      <Group title="Phone" open>
        <Choice label="Text size" knob={textScale} values={[1, 1.3, 1.6, 2]} />
        <Choice label="App is" knob={appState} values={['active', 'inactive', 'background']} />
        <Toggle label="Disk is full" knob={disk.isFull} />
        <button onClick={backButton.press}>Android’s button</button>
        <div>
          Fill an empty vault:{' '}
          {SAMPLES.map((sample) => (
            <a key={sample} href={`?sample=${sample}`}>
              {sample}
            </a>
          ))}
        </div>
      </Group>
      <Group title="Permissions">
        {Object.entries(permissions.knobs).map(([name, knob]) => (
          <Choice key={name} label={name} knob={knob} values={['undetermined', 'granted', 'denied']} />
        ))}
      </Group>
    </>
  );
}
