import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';

import { makeStyles } from './LookProvider.jsx';

const Frame = createContext(null);

export function FrameProvider({ children }) {
  const styles = useStyles();
  const [frame, setFrame] = useState(null);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {frame && <Frame value={frame}>{children}</Frame>}
    </View>
  );
}

/** The `width` and `height` that the app has, which can be less than the window's. */
export const useFrame = () => useContext(Frame);

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
