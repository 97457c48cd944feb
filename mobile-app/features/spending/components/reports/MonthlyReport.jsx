import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, RowGroup } from '../../../../components/index.js';
import { useFormats, useScreens } from '../../../../hooks/index.js';
import { sumBy } from '../../../../utils/collections.js';
import { useMoney } from '../../hooks/useMoney.js';
import { periodAround } from '../../model/index.js';
import { Figure, FigureTiles } from '../Figure.jsx';
import { MoneyRow } from '../MoneyRow.jsx';
import { MonthBars } from '../MonthBars.jsx';

export function MonthlyReport({ byMonth, spentMinor, catalogue: { currency } }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  const money = useMoney(currency);
  const active = byMonth.filter(({ minor, incomeMinor }) => minor !== 0 || incomeMinor !== 0).reverse();
  const incomeMinor = sumBy(byMonth, (each) => each.incomeMinor);
  const average = money.rounded(spentMinor / Math.max(1, active.length));

  return (
    <>
      <Panel style={styles.chart}>
        <Figure
          variant="display"
          label={t('spending.reports.spent')}
          value={money.exact(spentMinor)}
          note={t('spending.reports.monthlyAverage', { amount: average })}
        />
        <MonthBars months={byMonth} currency={currency} />
      </Panel>
      <FigureTiles
        figures={[
          { label: t('spending.kinds.income'), value: money.exact(incomeMinor) },
          {
            label: t('spending.reports.net'),
            value: money.signed(incomeMinor - spentMinor),
            tone: incomeMinor < spentMinor ? 'danger' : 'success',
          },
        ]}
      />
      <RowGroup>
        {active.map((each) => (
          <MoneyRow
            key={each.month}
            title={formats.month(each.month)}
            detail={t('spending.reports.cameIn', { amount: money.tidy(each.incomeMinor) })}
            amount={money.exact(each.minor)}
            onPress={() => screens.open('Transactions', { filter: { period: periodAround('month', each.month) } })}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: 16 } });
