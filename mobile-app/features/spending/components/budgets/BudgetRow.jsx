import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressTrack } from '../../../../components/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { budgetState } from '../../model/index.js';
import { MoneyRow } from '../MoneyRow.jsx';

const TONES = {
  within: { text: 'faint', bar: 'brand' },
  close: { text: 'warning', bar: 'warning' },
  over: { text: 'danger', bar: 'danger' },
};

export function BudgetRow({ line, catalogue, onPress }) {
  const { t } = useTranslation();
  const money = useMoney(catalogue.currency);
  const { name, ...look } = useCategoryLook(catalogue)(line.categoryId);
  const state = budgetState(line);
  const difference = money.tidy(Math.abs(line.limitMinor - line.spentMinor));
  return (
    <MoneyRow
      {...look}
      title={name}
      detail={t(`spending.budgets.states.${state}`, { amount: difference })}
      detailTone={TONES[state].text}
      amount={money.tidy(line.spentMinor)}
      aside={t('spending.outOf', { amount: money.tidy(line.limitMinor) })}
      onPress={onPress}
      style={styles.row}
    >
      <ProgressTrack label={name} fraction={line.spentMinor / line.limitMinor} tone={TONES[state].bar} />
    </MoneyRow>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 14 } });
