import { BankControls } from './BankControls.jsx';
import { MediaControls } from './MediaControls.jsx';
import { PhoneControls } from './PhoneControls.jsx';
import { ReminderControls } from './ReminderControls.jsx';
import { SensorControls } from './SensorControls.jsx';
import { TrustControls } from './TrustControls.jsx';
import { WidgetPreviews } from './WidgetPreviews.jsx';

export function ControlPanel() {
  return (
    <aside className="controls" aria-label="Stand-ins">
      <h2>Stand-ins</h2>
      <PhoneControls />
      <TrustControls />
      <SensorControls />
      <MediaControls />
      <ReminderControls />
      <BankControls />
      <WidgetPreviews />
    </aside>
  );
}
