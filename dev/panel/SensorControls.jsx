import { aiEngine, health, location, weather } from '../standIns/index.js';
import { Choice, Group, Toggle } from './controls.jsx';

export function SensorControls() {
  return (
    <Group title="AI and surroundings">
      <Choice label="On-device AI" knob={aiEngine.state} values={['ready', 'slow', 'failing', 'absent']} />
      <Choice label="Phone is in" knob={location.town} values={location.towns} />
      <Toggle label="Weather server answers" knob={weather.isOnline} />
      <Choice label="Health data" knob={health.state} values={['recorded', 'empty', 'denied', 'absent']} />
    </Group>
  );
}
