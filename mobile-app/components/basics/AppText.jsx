import { Text } from 'react-native';

import { makeStyles } from '../../context/LookProvider.jsx';

const TONES = ['text', 'secondary', 'faint', 'accent', 'success', 'danger', 'warning', 'onPrimary'];

/**
 * All text. `variant` names a style in the theme's `type`, and `tone` a text colour.
 * `tabular` lines up the figures of times and amounts.
 */
export function AppText({ variant = 'body', tone = 'text', tabular, centered, style, ...props }) {
  const styles = useStyles();
  return (
    <Text
      // The theme has already applied the system's text size.
      allowFontScaling={false}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ type, colors }) => ({
  ...type,
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
}));
