import { makeStyles } from '../../context/LookProvider.jsx';
import { Glyph } from './Glyph.jsx';
import { Tappable } from './Tappable.jsx';

const TONES = { bordered: 'text', plain: 'secondary', filled: 'onPrimary', active: 'accent' };

/** @param {{ label: string, variant?: 'bordered' | 'plain' | 'filled', active?: boolean }} props */
export function IconButton({ icon, variant = 'bordered', active, tone, iconFilled, style, ...props }) {
  const styles = useStyles();
  const look = active ? 'active' : variant;
  return (
    <Tappable aria-pressed={active} style={[styles.button, styles[look], style]} {...props}>
      <Glyph icon={icon} tone={tone ?? TONES[look]} filled={iconFilled} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  bordered: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.primary },
  active: { backgroundColor: colors.tint, borderWidth: 1, borderColor: colors.tintStrong },
}));
