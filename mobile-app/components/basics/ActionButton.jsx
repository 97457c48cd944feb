import { ActivityIndicator } from 'react-native';

import { makeStyles, useLook } from '../../context/LookProvider.jsx';
import { AppText } from './AppText.jsx';
import { Glyph } from './Glyph.jsx';
import { Tappable } from './Tappable.jsx';

const TONES = {
  filled: 'onPrimary',
  danger: 'onPrimary',
  soft: 'accent',
  outline: 'text',
  plain: 'accent',
  plainDanger: 'danger',
};

/** @param {{ variant?: 'filled' | 'soft' | 'outline' | 'plain' | 'danger' | 'plainDanger' }} props */
export function ActionButton({ label, icon, variant = 'filled', compact, busy, disabled, style, ...props }) {
  const styles = useStyles();
  const { colors } = useLook();
  const tone = TONES[variant];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Glyph icon={icon} tone={tone} size={18} />
      )}
      <AppText variant={compact ? 'label' : 'strong'} tone={tone} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, sizes, space }) => ({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md, paddingVertical: space.xs },
  filled: { backgroundColor: colors.primary, ...shadow.md },
  danger: { backgroundColor: colors.dangerFill },
  soft: { backgroundColor: colors.tint },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
}));
