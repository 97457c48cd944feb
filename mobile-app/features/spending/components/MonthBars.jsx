import { useTranslation } from 'react-i18next';

import { BarChart } from '../../../components/charts/index.js';
import { useFormats, useLook, useScreens } from '../../../hooks/index.js';
import { useMoney } from '../hooks/useMoney.js';
import { periodAround } from '../model/index.js';

/** Spending for some `months`, each `{ month, minor }`. A bar leads to its transactions, narrowed by `filter`. */
export function MonthBars({ months, currency, strongMonth, filter, onLeave, height }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  const money = useMoney(currency);
  const isCrowded = useLook().largeText || months.length > 6;
  const bars = months.map(({ month, minor }) => ({
    key: month,
    label: formats.month(month, isCrowded ? 'narrow' : 'short'),
    spokenLabel: formats.month(month),
    value: minor,
    text: money.exact(minor),
    caption: !isCrowded && minor > 0 && money.rounded(minor),
  }));

  function openMonth({ key }) {
    onLeave?.();
    screens.open('Transactions', { filter: { ...filter, period: periodAround('month', key) } });
  }
  return (
    <BarChart
      label={t('spending.reports.byMonth')}
      bars={bars}
      strongKey={strongMonth}
      height={height}
      onPress={openMonth}
    />
  );
}
