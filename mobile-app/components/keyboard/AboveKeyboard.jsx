import { View } from 'react-native';

import { useKeyboardCover } from './useKeyboardCover.js';

/**
 * A view that reaches the foot of the screen, and whose content ends at the keyboard.
 * Not KeyboardAvoidingView, which misses a keyboard that is already up when it mounts.
 */
export function AboveKeyboard({ style, ...props }) {
  return <View style={[style, { paddingBottom: useKeyboardCover() }]} {...props} />;
}
