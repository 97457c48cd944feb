import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph, Tappable } from '../../../components/index.js';
import { useKeyboardCover } from '../../../components/keyboard/useKeyboardCover.js';
import { useTabBarMetrics } from '../../../components/navigation/useTabBarMetrics.js';
import { makeStyles, useLook } from '../../../hooks/index.js';
import { LiveTimer, LiveWaveform } from './LiveMeter.jsx';

const BELOW_HEADER = 64;

/** Above the tab bar, or with the keyboard up, under the header and clear of the line being typed. */
function usePillPlace() {
  const { top } = useSafeAreaInsets();
  const { plusBottom } = useTabBarMetrics();
  const isTyping = useKeyboardCover() > 0;
  return isTyping ? { top: top + BELOW_HEADER } : { bottom: plusBottom };
}

/** A tucked-away recording, floating over every screen. */
export function RecordingPill({ phase, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const place = usePillPlace();
  const isRecording = phase === 'recording';
  return (
    <View style={[styles.layer, place]}>
      <Tappable
        label={t('common.labelledValue', { label: t('memos.memo'), value: t(`memos.phase.${phase}`) })}
        onPress={onPress}
        style={[styles.pill, isRecording && styles.live]}
      >
        <Glyph icon={isRecording ? Mic : Pause} size={18} tone="onPrimary" />
        <LiveWaveform width={48} height={22} color={colors.onPrimary} />
        <LiveTimer variant="label" tone="onPrimary" />
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, sizes, space }) => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    ...shadow.lg,
  },
  live: { backgroundColor: colors.dangerFill },
}));
