import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';

import { Glyph, Tappable } from '../../../components/index.js';
import { useTabBarMetrics } from '../../../components/navigation/useTabBarMetrics.js';
import { makeStyles, useLook } from '../../../hooks/index.js';
import { LiveTimer, LiveWaveform } from './LiveMeter.jsx';

/** A tucked-away recording, floating over every screen, clear of the tab bar and the keyboard. */
export function RecordingPill({ phase, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const { plusBottom } = useTabBarMetrics();
  const isRecording = phase === 'recording';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <Tappable
        label={t('common.labelledValue', { label: t('memos.memo'), value: t(`memos.phase.${phase}`) })}
        onPress={onPress}
        style={[styles.pill, isRecording && styles.live, { marginBottom: plusBottom }]}
      >
        <Glyph icon={isRecording ? Mic : Pause} size={18} tone="onPrimary" />
        <LiveWaveform width={48} height={22} color={colors.onPrimary} />
        <LiveTimer variant="label" tone="onPrimary" />
      </Tappable>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, sizes, space }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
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
