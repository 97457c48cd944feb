import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../../components/charts/index.js';
import { Column, ListRow } from '../../../components/index.js';
import { makeStyles, useFormats, useLook, useScreens, useToday } from '../../../hooks/index.js';
import { monthOf } from '../../../utils/dates/index.js';
import { useMoney } from '../hooks/useMoney.js';
import { periodAround } from '../model/index.js';

/**
 * Spending for some `months`, each `{ month, minor }`. A finger picks one, and the row beneath
 * leads to its transactions, narrowed by `filter`.
 */
export function MonthBars({ months, currency, filter, onLeave, height }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  const money = useMoney(currency);
  const thisMonth = monthOf(useToday());
  const [wanted, setWanted] = useState(null);
  const isCrowded = useLook().largeText || months.length > 6;
  const bars = months.map(({ month, minor }) => ({
    key: month,
    label: formats.month(month, isCrowded ? 'narrow' : 'short'),
    spokenLabel: formats.month(month),
    value: minor,
    text: money.exact(minor),
  }));
  const picked =
    bars.find(({ key }) => key === wanted) ??
    bars.findLast(({ key, value }) => key <= thisMonth && value !== 0) ??
    bars.at(-1);

  function openPicked() {
    onLeave?.();
    screens.open('Transactions', { filter: { ...filter, period: periodAround('month', picked.key) } });
  }
  return (
    <Column gap="sm">
      <BarChart
        label={t('spending.reports.byMonth')}
        bars={bars}
        height={height}
        pickedKey={picked.key}
        onPick={setWanted}
      />
      <ListRow
        title={formats.month(picked.key, 'shortWithYear')}
        value={picked.text}
        onPress={openPicked}
        style={styles.picked}
      />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  picked: { minHeight: 48, borderRadius: radius.md, backgroundColor: colors.tint },
}));
