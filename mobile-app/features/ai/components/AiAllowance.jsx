import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { AppText, Glyph, Row } from '../../../components/index.js';
import { useLook } from '../../../hooks/index.js';
import { useAiStatus } from '../hooks/useAi.js';

/** A quiet line with the number of AI actions left, or that there is no AI here. */
export function AiAllowance() {
  return (
    <Row gap="xs" style={styles.line}>
      {!useLook().largeText && <Glyph icon={Sparkles} size={16} tone="faint" />}
      <AppText variant="caption" tone="faint" centered>
        {useAiStatus().words}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
