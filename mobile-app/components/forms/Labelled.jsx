import { makeStyles } from '../../context/LookProvider.jsx';
import { AppText } from '../basics/AppText.jsx';
import { Column } from '../basics/Stack.jsx';

/** A label above an input, and its error or hint beneath. */
export function Labelled({ label, hint, error, style, children }) {
  const styles = useInputStyles();
  return (
    <Column style={[styles.labelled, style]}>
      {Boolean(label) && (
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant={error ? 'small' : 'caption'}
          tone={error ? 'danger' : 'faint'}
        >
          {error || hint}
        </AppText>
      )}
    </Column>
  );
}

/** The box that every input is drawn in. */
export const useInputStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  labelled: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  beforeButton: { paddingRight: 0 },
  focused: { borderColor: colors.brand, boxShadow: `0px 0px 0px 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
}));
