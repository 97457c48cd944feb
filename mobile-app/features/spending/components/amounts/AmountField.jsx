import { StyleSheet } from 'react-native';

import { AppText, Chip, ChipRow, Column, TextField } from '../../../../components/index.js';
import { exponentOf, parseAmount, typedAmount, unitOf } from '../../../../utils/money/index.js';
import { useMoney } from '../../hooks/useMoney.js';

const STEPS = [10, 50, 100, 500];

/** What every amount's text input needs. */
export const amountInputProps = (money) => ({
  inputMode: exponentOf(money.currency) > 0 ? 'decimal' : 'numeric',
  placeholder: typedAmount(0, money),
  autoCorrect: false,
  maxLength: 24,
});

/**
 * An amount as typed text. `shortcuts` are `{ label, minor }` to fill in with a tap; `withSteps`
 * offers round sums to add.
 */
export function AmountField({ currency, value, onChange, shortcuts = [], withSteps, ...props }) {
  const money = useMoney(currency);
  const { minor: typed = 0 } = parseAmount(value, money);
  // Ten yen is no step worth taking.
  const steps = STEPS.map((step) => step * Math.max(100, unitOf(currency)));
  const offered = withSteps ? steps.map((step) => ({ label: `+${money.tidy(step)}`, minor: typed + step })) : shortcuts;

  return (
    <Column gap="xs">
      <TextField
        {...amountInputProps(money)}
        leading={
          <AppText tone="secondary" style={styles.symbol}>
            {money.symbol()}
          </AppText>
        }
        value={value}
        onChange={onChange}
        {...props}
      />
      <AmountChips
        money={money}
        value={value}
        onChange={onChange}
        isAsking={Boolean(props.error)}
        shortcuts={offered}
      />
    </Column>
  );
}

/** Shortcuts under an amount. Once an ambiguous one has been queried, its readings take their place. */
export function AmountChips({ money, value, onChange, isAsking, shortcuts }) {
  const { choices } = parseAmount(value, money);
  const chips = isAsking && choices ? choices.map((minor) => ({ label: money.exact(minor), minor })) : shortcuts;
  if (chips.length === 0) return null;
  return (
    <ChipRow>
      {chips.map(({ label, minor }) => (
        <Chip key={label} label={label} onPress={() => onChange(typedAmount(minor, money))} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ symbol: { flexShrink: 0 } });
