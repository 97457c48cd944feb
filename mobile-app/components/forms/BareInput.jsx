import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { makeStyles, useLook } from '../../context/LookProvider.jsx';

const IS_BROWSER = Platform.OS === 'web';

/** A text input with no box, in one of the theme's text styles. */
export function BareInput({ ref, label, variant = 'body', onChange, autoFocus, style, ...props }) {
  const styles = useStyles();
  const { colors, scheme, type } = useLook();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);

  useEffect(() => {
    // Left to itself, a browser would scroll to a field whose sheet or screen is still sliding in.
    if (autoFocus && IS_BROWSER) input.current.focus({ preventScroll: true });
  }, [autoFocus]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      autoFocus={autoFocus && !IS_BROWSER}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.faint}
      cursorColor={colors.accent}
      onChangeText={onChange}
      style={[styles.input, type[variant], style]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  input: {
    minHeight: sizes.touch,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
