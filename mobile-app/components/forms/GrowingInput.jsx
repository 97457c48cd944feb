import { StyleSheet, View } from 'react-native';

import { AppText } from '../basics/AppText.jsx';
import { BareInput } from './BareInput.jsx';

/** A BareInput that wraps, and is as tall as its text. With `onSubmitEditing`, Return submits and adds no line. */
export function GrowingInput({ value, variant, paddingVertical = 12, style, ...props }) {
  const padding = { paddingTop: paddingVertical, paddingBottom: paddingVertical };
  return (
    <View style={style}>
      {/* An unseen copy gives the input its height, which a browser's would neither grow nor shrink to. */}
      <AppText aria-hidden variant={variant} style={[padding, styles.copy]}>{`${value} `}</AppText>
      <BareInput
        multiline
        scrollEnabled={false}
        blurOnSubmit={Boolean(props.onSubmitEditing)}
        value={value}
        variant={variant}
        style={[padding, styles.input]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { opacity: 0 },
  input: { position: 'absolute', inset: 0, height: '100%', overflow: 'hidden', textAlignVertical: 'top' },
});
