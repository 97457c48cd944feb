import { appState, backButton, disk, permissions, textScale } from '../standIns/index.js';
import { Choice, Group, Toggle } from './controls.jsx';

const SAMPLES = ['empty', 'week', 'decade', 'tenfold'];

/** On a phone, React Navigation takes a press that nothing else wants. A browser has no way to hand it one. */
function pressBack() {
  if (backButton.press()) return;
  const waysBack = document.querySelectorAll('.phone :is([aria-label="Back"], [aria-label="Close menu"])');
  [...waysBack].find((way) => !way.closest('[inert]'))?.click();
}

export function PhoneControls() {
  return (
    <>
      <Group title="Phone" open>
        <Choice label="Text size" knob={textScale} values={[1, 1.3, 1.6, 2]} />
        <Choice label="App is" knob={appState} values={['active', 'inactive', 'background']} />
        <Toggle label="Disk is full" knob={disk.isFull} />
        <button onClick={pressBack}>Android’s back button</button>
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
