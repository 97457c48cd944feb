import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { motion } from '../../constants/motion.js';
import { space } from '../../constants/theme.js';
import { makeStyles } from '../../context/LookProvider.jsx';
import { useIsSheetCovered } from '../../context/SheetStackProvider.jsx';
import { useBackButton } from '../../hooks/useBackButton.js';
import { Dormant } from '../basics/Dormant.jsx';
import { SheetBody } from './SheetBody.jsx';
import { useSheetRoom } from './SheetHost.jsx';

const OPENING = { duration: motion.openMs };
const CLOSING = { duration: motion.closeMs };

export function SheetFrame({ id, open, isWaiting, onClose, full, ...content }) {
  const styles = useStyles();
  const { top, room } = useSheetRoom();
  const sheet = useRef(null);
  const position = useSharedValue(-1);
  const [timesShut, setTimesShut] = useState(0);
  const snapPoints = useMemo(() => (full ? [room || '100%'] : undefined), [full, room]);
  const isCovered = useIsSheetCovered(id);
  useBackButton(open && !isWaiting, () => onClose?.());
  // Otherwise typing would go on into the field under the scrim.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // Also brings it back after a drag down that the owner turned into a question.
  useEffect(() => {
    if (!open) sheet.current?.close(CLOSING);
    else if (timesShut > 0) sheet.current?.expand();
  }, [open, timesShut]);

  function handleShut() {
    if (open) onClose?.();
    setTimesShut((times) => times + 1);
  }

  const fading = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

  return (
    <Dormant asleep={isCovered || !open} hidden={isWaiting} style={styles.layer}>
      <Animated.View style={[styles.layer, styles.scrim, fading]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={() => onClose?.()} />
      </Animated.View>
      <View style={[styles.room, { marginTop: top }]}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={position}
          animationConfigs={OPENING}
          snapPoints={snapPoints}
          maxDynamicContentSize={room || undefined}
          enableDynamicSizing={!full}
          enablePanDownToClose={Boolean(onClose)}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          backgroundComponent={SheetSurface}
          handleComponent={SheetHandle}
          onClose={handleShut}
        >
          <SheetBody open={open} onClose={onClose} full={full} {...content} />
        </BottomSheet>
      </View>
    </Dormant>
  );
}

function SheetSurface({ style }) {
  return <View style={[style, useStyles().surface]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  layer: { position: 'absolute', inset: 0 },
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  room: { flex: 1, pointerEvents: 'box-none' },
  surface: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: 12, paddingBottom: space.sm },
  handle: { width: 40, height: 4, borderRadius: radius.full, backgroundColor: colors.outline },
}));
