import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFrame } from '../../context/FrameProvider.jsx';
import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { OpeningHeading } from '../basics/Heading.jsx';
import { LeafMark } from '../basics/LeafMark.jsx';
import { Rise } from '../basics/Rise.jsx';
import { Column } from '../basics/Stack.jsx';
import { FootBar } from '../feedback/FootBar.jsx';

const SHORT_SCREEN = 700;

/** A screen with no header, as in onboarding or the lock: any `halo`, an `icon` or our mark, words, and buttons. */
export function CoverPage({ halo, icon, title, message, footer, children }) {
  const styles = useStyles();
  const { colors, space } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const [gap, size] = useFrame().height < SHORT_SCREEN ? ['md', 64] : ['xl', 88];
  return (
    <View style={styles.cover}>
      <LinearGradient colors={[colors.tint, colors.background]} style={styles.glow} />
      <ScrollView
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, { paddingTop: space[gap], paddingBottom: bottom + space.lg }]}
      >
        <Column gap={gap} style={styles.middle}>
          <Rise style={styles.heading}>
            {halo}
            <LinearGradient
              colors={[colors.brand, colors.brandGradient[1]]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={[
                styles.emblem,
                { width: size, height: size, borderRadius: size * 0.32, marginBottom: space[gap] / 2 },
              ]}
            >
              {icon ? (
                <Glyph icon={icon} size={size * 0.45} tone="onPrimary" />
              ) : (
                <LeafMark size={size * 0.68} color={colors.onPrimary} />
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
  emblem: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', ...shadow.lg },
}));
