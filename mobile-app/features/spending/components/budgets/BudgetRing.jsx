import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '../../../../components/index.js';
import { useLook, useToday } from '../../../../hooks/index.js';
import { sumBy } from '../../../../utils/collections.js';
import { monthOf } from '../../../../utils/dates/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { daysLeftInMonth } from '../../model/index.js';
import { FigureTiles } from '../Figure.jsx';
import { RingWithFigure } from '../RingWithFigure.jsx';

/** A month's budgets as one ring: a slice for what each has taken, and a pale one for what is left. */
export function BudgetRing({ lines, catalogue, month }) {
  const { t } = useTranslation();
  const today = useToday();
  const { colors } = useLook();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  const limitMinor = sumBy(lines, (line) => line.limitMinor);
  const spentMinor = sumBy(lines, (line) => line.spentMinor);
  const leftMinor = limitMinor - spentMinor;
  const leftLabel = t(month < monthOf(today) ? 'spending.budgets.leftOver' : 'spending.budgets.left');

  const slices = [
    ...lines.map(({ categoryId, spentMinor: value }) => ({
      key: categoryId,
      label: lookOf(categoryId).name,
      color: lookOf(categoryId).fill,
      value,
    })),
    { key: 'left', label: leftLabel, color: colors.border, value: Math.max(0, leftMinor) },
  ].map((slice) => ({ ...slice, text: money.exact(slice.value) }));
  const pace = month === monthOf(today) && leftMinor > 0 && money.exact(Math.floor(leftMinor / daysLeftInMonth(today)));

  return (
    <>
      <Panel style={styles.panel}>
        <RingWithFigure
          label={t('spending.budgets.title')}
          slices={slices}
          figure={{
            label: leftMinor < 0 ? t('spending.budgets.overBy') : leftLabel,
            value: money.tidy(Math.abs(leftMinor)),
            tone: leftMinor < 0 ? 'danger' : 'text',
            note: pace && t('spending.perDay', { amount: pace }),
          }}
        />
      </Panel>
      <FigureTiles
        figures={[
          { label: t('spending.reports.spent'), value: money.tidy(spentMinor) },
          { label: t('spending.budgets.budgeted'), value: money.tidy(limitMinor) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: 20 } });
