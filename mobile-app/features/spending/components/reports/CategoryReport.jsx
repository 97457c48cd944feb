import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, RowGroup } from '../../../../components/index.js';
import { useFormats, useScreens } from '../../../../hooks/index.js';
import { sumBy } from '../../../../utils/collections.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { MoneyRow } from '../MoneyRow.jsx';
import { RingWithFigure } from '../RingWithFigure.jsx';

export function CategoryReport({ byCategory, spentMinor, period, catalogue }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  const openList = (categoryId) => screens.open('Transactions', { filter: { categoryId, period } });

  const slices = byCategory.map(({ key, minor }) => ({
    key,
    label: lookOf(key).name,
    color: lookOf(key).fill,
    value: minor,
    text: money.exact(minor),
  }));
  const total = { label: t('spending.reports.spent'), value: money.exact(spentMinor) };
  // A category that was refunded more than it took has no slice.
  const drawnMinor = sumBy(byCategory, ({ minor }) => Math.max(0, minor));

  return (
    <>
      <Panel onPress={openList} style={styles.ring}>
        <RingWithFigure label={t('spending.reports.byCategory')} slices={slices} figure={total} />
      </Panel>
      <RowGroup>
        {byCategory.map(({ key, minor, visits }) => (
          <MoneyRow
            key={key}
            {...lookOf(key)}
            title={lookOf(key).name}
            detail={t('spending.reports.payments', { count: visits })}
            amount={money.exact(minor)}
            aside={minor > 0 && formats.percent(minor / drawnMinor)}
            onPress={() => openList(key)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ ring: { paddingVertical: 20 } });
