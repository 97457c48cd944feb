import { useState } from 'react';
import { View } from 'react-native';

import { useSnackFloor } from '../../context/SnackbarProvider.jsx';

/** A view at the foot of a screen, which passing messages keep above. */
export function FootBar(props) {
  const [height, setHeight] = useState(0);
  useSnackFloor(height);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}
