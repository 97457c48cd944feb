import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../basics/AppText.jsx';
import { BareInput } from './BareInput.jsx';
import { Labelled, useInputStyles } from './Labelled.jsx';

/** A text field that is as tall as its text, so that a long title or note can be read whole. */
export function GrowingField({ label, hideLabel, value, error, variant, onBlur, style, ...props }) {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  function leave() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Labelled label={!hideLabel && label} error={error} style={style}>
      <View style={[inputStyles.box, error && inputStyles.invalid, isFocused && inputStyles.focused]}>
        <View style={styles.frame}>
          {/* An unseen copy of the text gives the input its height. */}
          <AppText aria-hidden variant={variant} style={[styles.text, styles.copy]}>{`${value} `}</AppText>
          <BareInput
            multiline
            scrollEnabled={false}
            {...{ label, value, variant }}
            aria-invalid={Boolean(error)}
            onFocus={() => setIsFocused(true)}
            onBlur={leave}
            style={[styles.text, styles.input]}
            {...props}
          />
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  text: { paddingTop: 12, paddingBottom: 12 },
  copy: { opacity: 0 },
  input: { position: 'absolute', inset: 0, overflow: 'hidden', textAlignVertical: 'top' },
});
