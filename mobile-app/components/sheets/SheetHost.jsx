import { PortalHost } from '@gorhom/portal';
import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/theme.js';
import { AboveKeyboard } from '../keyboard/AboveKeyboard.jsx';

const HostHeight = createContext(0);

/** Where sheets are drawn. It measures itself, since their library misses the room growing as the keyboard goes. */
export function SheetHost() {
  const [height, setHeight] = useState(0);
  return (
    <AboveKeyboard style={[StyleSheet.absoluteFill, styles.host]}>
      <View style={styles.host} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <HostHeight value={height}>
          <PortalHost name="root" />
        </HostHeight>
      </View>
    </AboveKeyboard>
  );
}

/** A sheet stays below `top`, and has this much `room` there. */
export function useSheetRoom() {
  const top = useSafeAreaInsets().top + space.xl;
  return { top, room: Math.max(0, useContext(HostHeight) - top) };
}

const styles = StyleSheet.create({ host: { flex: 1, pointerEvents: 'box-none' } });
