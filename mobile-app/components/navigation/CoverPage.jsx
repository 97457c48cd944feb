import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { OpeningHeading } from '../basics/Heading.jsx';
import { LeafMark } from '../basics/LeafMark.jsx';
import { Rise } from '../basics/Rise.jsx';
import { Column } from '../basics/Stack.jsx';
import { FootBar } from '../feedback/FootBar.jsx';

/** A screen with no header, as in onboarding or the lock: any `halo`, an `icon` or our mark, words, and buttons. */
export function CoverPage({ halo, icon, title, message, footer, children }) {
  const styles = useStyles();
  const { colors, space } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.cover}>
      <LinearGradient colors={[colors.tint, colors.background]} style={styles.glow} />
      <ScrollView
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, { paddingTop: space.xl, paddingBottom: bottom + space.lg }]}
      >
        <Column gap="xl" style={styles.middle}>
          <Rise style={styles.heading}>
            {halo}
            <LinearGradient
              colors={[colors.brand, colors.brandGradient[1]]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={styles.emblem}
            >
              {icon ? (
                <Glyph icon={icon} size={40} tone="onPrimary" />
              ) : (
                <LeafMark size={60} color={colors.onPrimary} />
              )}
            </LinearGradient>
            <OpeningHeading level={1} variant="display" centered>
              {title}
            </OpeningHeading>
            <AppText tone="secondary" centered>
              {message}
            </AppText>
          </Rise>
          {children}
        </Column>
        <FootBar style={styles.footer}>{footer}</FootBar>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow, space }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg },
  middle: { flexGrow: 1, justifyContent: 'center' },
  heading: { gap: space.sm },
  footer: { gap: space.sm },
  emblem: {
    width: 88,
    height: 88,
    marginBottom: space.md,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    ...shadow.lg,
  },
}));
