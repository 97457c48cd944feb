import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressTrack } from '../../../../components/index.js';
import { makeStyles, useToday } from '../../../../hooks/index.js';
import { monthOf } from '../../../../utils/dates/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { budgetState, shareOfMonth } from '../../model/index.js';
import { MoneyRow } from '../MoneyRow.jsx';

const TONES = {
  within: { text: 'faint', bar: 'brand' },
  close: { text: 'warning', bar: 'warning' },
  over: { text: 'danger', bar: 'danger' },
};

/** In this month, which is the one it shows unless given a `month`, its bar has a mark for today. */
export function BudgetRow({ line, month, catalogue, onPress }) {
  const styles = useStyles();
  const today = useToday();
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
      <View>
        <ProgressTrack label={name} fraction={line.spentMinor / line.limitMinor} tone={TONES[state].bar} />
        {(!month || month === monthOf(today)) && (
          <View style={[styles.today, { left: `${100 * shareOfMonth(today)}%` }]} />
        )}
      </View>
    </MoneyRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingBottom: 14 },
  today: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -2,
    borderRadius: 1,
    backgroundColor: colors.faint,
  },
}));
