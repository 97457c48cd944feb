import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { space } from '../../constants/theme.js';
import { useDevice } from '../../context/DeviceProvider.jsx';
import { useFrame } from '../../context/FrameProvider.jsx';
import { useLook } from '../../context/LookProvider.jsx';
import { PressesHeld } from '../basics/Tappable.jsx';
import { useBottomRoom } from '../navigation/useTabBarMetrics.js';

/**
 * A page's scrolling content: its `children`, a grid whose tiles can be held and dragged, and a
 * `footer`. Other props are Sortable.Grid's. It mounts every tile.
 */
export function DragGrid({ children, footer, gap = space.xs, ...grid }) {
  const { haptics } = useDevice();
  const scroller = useAnimatedRef();
  const [isDragging, setIsDragging] = useState(false);
  // The grid is slow to notice that its tiles changed size.
  const layoutKey = `${useFrame().width} ${useLook().textScale}`;

  function pickUp() {
    haptics.light();
    setIsDragging(true);
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: useBottomRoom() }]}
    >
      {children}
      <PressesHeld value={isDragging}>
        <Sortable.Grid
          key={layoutKey}
          rowGap={gap}
          columnGap={gap}
          scrollableRef={scroller}
          itemEntering={null}
          itemExiting={null}
          onDragStart={pickUp}
          onActiveItemDropped={() => setTimeout(() => setIsDragging(false))}
          {...grid}
        />
      </PressesHeld>
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingHorizontal: space.md, paddingTop: space.sm } });
