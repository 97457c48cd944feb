import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineChart } from '../../../../components/charts/index.js';
import { AppText, Panel, Row } from '../../../../components/index.js';
import { useLook } from '../../../../hooks/index.js';
import { sortBy } from '../../../../utils/collections.js';
import { STRATEGIES } from '../../model/index.js';
import { STRATEGY_LOOKS } from './StrategyCards.jsx';

const A_YEAR_ON = 12;

/** What is owed month by month under each plan that ends. The chosen one is the solid line. */
export function PayoffChart({ plans, withoutExtra, strategy, money, monthAfter }) {
  const { t } = useTranslation();
  const { hues } = useLook().colors;
  const [wanted, setWanted] = useState(A_YEAR_ON);
  const series = sortBy(
    STRATEGIES.filter((key) => plans[key]),
    (key) => Number(key !== strategy),
  ).map((key) => ({
    key,
    name: t(`spending.debts.strategies.${key}.name`),
    values: plans[key].balances,
    color: hues[STRATEGY_LOOKS[key].hue],
    dashed: key !== strategy,
  }));
  if (withoutExtra)
    series.push({
      key: 'without',
      name: t('spending.debts.without'),
      values: withoutExtra.balances,
      color: hues.slate,
      dashed: true,
    });
  const lastMonth = Math.max(0, ...series.map(({ values }) => values.length - 1));
  if (lastMonth === 0) return null;

  const index = Math.min(wanted, lastMonth);
  const heading = t('spending.debts.owedIn', { month: monthAfter(index) });
  const reading = ({ name, values }) =>
    t('common.labelledValue', {
      label: name,
      value: money.rounded(values[index] ?? 0),
    });

  return (
    <Panel>
      <AppText variant="strong">{heading}</AppText>
      <Row wrap style={styles.legend}>
        {series.map((each) => (
          <AppText key={each.key} variant="label" tabular style={{ color: each.color }}>
            {reading(each)}
          </AppText>
        ))}
      </Row>
      <LineChart
        label={t('spending.debts.chart')}
        series={series}
        height={170}
        stepLabel={monthAfter}
        tickLabel={money.rounded}
        index={index}
        onPick={setWanted}
        pickedText={[heading, ...series.map(reading)].join(', ')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: 16, rowGap: 2 } });
