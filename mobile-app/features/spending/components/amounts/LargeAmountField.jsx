import { View } from 'react-native';

import { AppText, BareInput, Labelled, Row } from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { AmountChips, amountInputProps } from './AmountField.jsx';

// Each size, with the most characters that fit in it.
const SIZES = [
  ['figure', 8],
  ['display', 12],
  ['title', Infinity],
];

/** The amount that a screen is about, in large figures, with a `button` beside it. */
export function LargeAmountField({
  label,
  currency,
  value,
  onChange,
  onBlur,
  error,
  shortcuts = [],
  button,
  ...props
}) {
  const styles = useStyles();
  const money = useMoney(currency);
  const [variant] = SIZES.find(([, most]) => (money.symbol() + value).length <= most);
  return (
    <Labelled error={error}>
      <View style={[styles.card, error && styles.invalid]}>
        <Row wrap spread>
          <AppText variant="label" tone="secondary">
            {label}
          </AppText>
          {button}
        </Row>
        <Row gap="xs">
          <AppText variant={variant} tone="accent" style={styles.symbol}>
            {money.symbol()}
          </AppText>
          <BareInput
            {...amountInputProps(money)}
            label={label}
            aria-invalid={Boolean(error)}
            variant={variant}
            value={value}
            onChange={onChange}
            // It has the focus from the start, so leaving it empty is no mistake yet.
            onBlur={() => value && onBlur()}
            style={styles.input}
            {...props}
          />
        </Row>
        <AmountChips money={money} value={value} onChange={onChange} isAsking={Boolean(error)} shortcuts={shortcuts} />
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    paddingHorizontal: space.md + space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.tintStrong,
    backgroundColor: colors.tint,
  },
  invalid: { borderColor: colors.danger },
  symbol: { flexShrink: 0 },
  input: { flex: 1, minHeight: 64, fontVariant: ['tabular-nums'] },
}));
