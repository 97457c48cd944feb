import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../basics/Glyph.jsx';
import { BareInput } from './BareInput.jsx';
import { GrowingInput } from './GrowingInput.jsx';
import { Labelled, useInputStyles } from './Labelled.jsx';

/** Text under a label, which grows if `multiline`. `button` is an IconButton at its end; the rest goes to the input. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  leading,
  button,
  onBlur,
  onFocus,
  multiline,
  style,
  ...props
}) {
  const Input = multiline ? GrowingInput : BareInput;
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
        <Input
          accessibilityHint={error || hint}
          label={label}
          aria-invalid={Boolean(error)}
          onFocus={noteFocus(true, onFocus)}
          onBlur={noteFocus(false, onBlur)}
          style={multiline ? styles.growing : styles.input}
          {...props}
        />
        {button}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingVertical: 4 },
  growing: { flex: 1 },
});
