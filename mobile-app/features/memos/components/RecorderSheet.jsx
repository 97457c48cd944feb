import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, Column, HeroPanel, IconButton, Notice, Row, Sheet } from '../../../components/index.js';
import { makeStyles, useAction, useDialogs, useFrame, useLook, useVault } from '../../../hooks/index.js';
import { useRecordingSession, useWatched } from '../hooks/useAudio.js';
import { LiveTimer, LiveWaveform } from './LiveMeter.jsx';

/** The recording under way. Closing the sheet only tucks it away. */
export function RecorderSheet({ open, phase, onFinish }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, space } = useLook();
  const { width } = useFrame();
  const vault = useVault();
  const act = useAction();
  const { confirm } = useDialogs();
  const session = useRecordingSession();
  const survivesLock = useWatched(session, (state) => state.survivesLock);
  const isHeld = phase === 'paused' || phase === 'interrupted';
  const isRecording = phase === 'recording';
  const tuckAway = () => session.tuckAway(true);

  async function discard() {
    const question = {
      title: t('memos.discard.title'),
      message: t('memos.discard.message'),
      cancelLabel: t('memos.discard.keep'),
    };
    if (await confirm({ ...question, confirmLabel: t('common.discard.confirm'), danger: true }))
      act(() => session.discard(vault));
  }

  return (
    <Sheet
      open={open}
      title={t('memos.memo')}
      onClose={tuckAway}
      actions={<IconButton variant="plain" icon={Trash} label={t('memos.discard.action')} onPress={discard} />}
    >
      <HeroPanel style={styles.meter}>
        <Row role="status">
          <View style={[styles.lamp, isRecording && styles.lit]} />
          <AppText variant="label" tone="onPrimary">
            {t(`memos.phase.${phase}`)}
          </AppText>
        </Row>
        <LiveTimer role="timer" variant="figure" tone="onPrimary" />
        <View style={!isRecording && styles.faded}>
          <LiveWaveform width={width - 4 * space.lg} height={72} color={colors.onPrimary} />
        </View>
      </HeroPanel>
      {phase === 'interrupted' && <Notice tone="warning" icon={PhoneCall} message={t('memos.interrupted')} />}
      {phase === 'unsaved' && <Notice tone="danger" message={t('memos.unsaved')} />}
      {!survivesLock && <Notice message={t('memos.needsNotifications')} />}
      <Column gap="xs">
        <Row wrap>
          <ActionButton
            variant="soft"
            icon={isHeld ? Mic : Pause}
            label={t(isHeld ? 'memos.resume' : 'memos.pause')}
            disabled={!isHeld && !isRecording}
            onPress={() => act(isHeld ? session.resume : session.pause)}
            style={styles.choice}
          />
          <ActionButton
            icon={Check}
            label={t('common.done')}
            busy={phase === 'saving'}
            onPress={onFinish}
            style={styles.choice}
          />
        </Row>
        <ActionButton variant="plain" compact label={t('memos.keepWriting')} onPress={tuckAway} />
      </Column>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, textScale }) => ({
  meter: { alignItems: 'center' },
  lamp: { width: 12, height: 12, borderRadius: radius.full, borderWidth: 2, borderColor: colors.onPrimary },
  lit: { backgroundColor: colors.progress.danger[0] },
  faded: { opacity: 0.5 },
  choice: { flexGrow: 1, flexBasis: 120 * textScale },
}));
