import { View } from 'react-native';

import { withAlpha } from '../../constants/theme.js';
import { makeStyles } from '../../context/LookProvider.jsx';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { Heading } from '../basics/Heading.jsx';

/** What stands where there is nothing yet: why, in one sentence, and one `action` to take. */
export function BlankSlate({ icon, title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.slate}>
      <View style={styles.disc}>
        <Glyph icon={icon} size={32} tone="accent" />
      </View>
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

const useStyles = makeStyles(({ colors, radius, scheme, space }) => ({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xl + space.md,
  },
  disc: {
    width: 80,
    height: 80,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: withAlpha(colors.brand, scheme === 'dark' ? 0.16 : 0.06),
  },
  words: { width: '100%', maxWidth: 320 },
  action: { marginTop: space.md },
}));
