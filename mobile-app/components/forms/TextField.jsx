import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../basics/Glyph.jsx';
import { BareInput } from './BareInput.jsx';
import { Labelled, useInputStyles } from './Labelled.jsx';

/** Text under a label. `button` is an IconButton at its end; other props go to the TextInput. */
export function TextField({ label, hideLabel, hint, error, icon, leading, button, onBlur, onFocus, style, ...props }) {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const noteFocus = (focused, listener) => () => {
    setIsFocused(focused);
    listener?.();
  };
  return (
    <Labelled label={!hideLabel && label} hint={hint} error={error} style={style}>
      <View
        style={[
          inputStyles.box,
          button && inputStyles.beforeButton,
          error && inputStyles.invalid,
          isFocused && inputStyles.focused,
        ]}
      >
        {leading ?? (icon && <Glyph icon={icon} size={18} tone="faint" />)}
        <BareInput
          label={label}
          aria-invalid={Boolean(error)}
          onFocus={noteFocus(true, onFocus)}
          onBlur={noteFocus(false, onBlur)}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {button}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingVertical: 4 },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
