import { StyleSheet } from 'react-native';

import { useLook } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { IconDisc } from '../basics/IconDisc.jsx';
import { Rise } from '../basics/Rise.jsx';
import { Column, Row } from '../basics/Stack.jsx';

/** Things to read, not to press: each of `points` is `{ icon, color?, title, message }`. */
export function Points({ points }) {
  const { largeText } = useLook();
  return (
    <Column style={styles.points}>
      {points.map(({ icon, color, title, message }, index) => (
        <Rise key={title} order={index + 1}>
          <Row gap="md" style={styles.point}>
            {!largeText && <IconDisc icon={icon} color={color} size={40} />}
            <Column gap="none" grow>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="small" tone="secondary">
                {message}
              </AppText>
            </Column>
          </Row>
        </Rise>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ points: { gap: 20 }, point: { alignItems: 'flex-start' } });
