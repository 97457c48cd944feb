import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { Column, Row } from '../basics/Stack.jsx';

/**
 * A message in place, with `actions` of `{ label, onPress }`.
 * @param {{ tone?: 'accent' | 'success' | 'warning' | 'danger' }} props
 */
export function Notice({ tone = 'accent', icon, title, message, actions = [] }) {
  const styles = useStyles();
  const { colors } = useLook();
  const isAlarm = tone === 'warning' || tone === 'danger';
  return (
    <Row
      role={isAlarm ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: withAlpha(colors[tone], 0.08) }]}
    >
      <Glyph icon={icon ?? (isAlarm ? TriangleAlert : Info)} tone={tone} />
      <Column gap="xs" grow>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        <AppText variant="small" tone="secondary">
          {message}
        </AppText>
        {actions.length > 0 && (
          <Row wrap gap="none" style={styles.actions}>
            {actions.map((action) => (
              <ActionButton key={action.label} variant="plain" compact {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { alignItems: 'flex-start', gap: 12, padding: space.md, borderRadius: radius.md },
  actions: { marginLeft: -space.md, marginTop: -space.xs, marginBottom: -12 },
}));
