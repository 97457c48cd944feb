import Flag from 'lucide-react-native/icons/flag';

import { AppText, Glyph, Row } from '../../../components/index.js';

export const PRIORITY_TONES = { 1: 'danger', 2: 'warning', 3: 'accent' };

export function PriorityMark({ priority }) {
  const tone = PRIORITY_TONES[priority];
  return (
    <Row gap="none">
      <Glyph icon={Flag} size={16} tone={tone} filled={priority === 1} />
      <AppText variant="badge" tone={tone}>
        {priority}
      </AppText>
    </Row>
  );
}
