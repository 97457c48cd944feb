import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme.js';
import { useLook } from '../../context/LookProvider.jsx';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Heading } from '../basics/Heading.jsx';
import { IconDisc } from '../basics/IconDisc.jsx';
import { SlatePicture } from './SlatePicture.jsx';

/** What stands where there is nothing yet: why, in one sentence, and one `action` to take. */
export function BlankSlate({ icon, title, message, action, children }) {
  const { largeText } = useLook();
  return (
    <View style={styles.slate}>
      {largeText ? <IconDisc icon={icon} size={56} /> : <SlatePicture icon={icon} />}
      <Heading centered style={styles.words}>
        {title}
      </Heading>
      <AppText tone="secondary" centered style={styles.words}>
        {message}
      </AppText>
      {action && <ActionButton style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
  },
  words: { width: '100%', maxWidth: 320 },
  action: { marginTop: space.md },
});
