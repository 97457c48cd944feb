import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, RowGroup } from '../../../../components/index.js';
import { useFormats, useScreens } from '../../../../hooks/index.js';
import { sumBy } from '../../../../utils/collections.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useMoney } from '../../hooks/useMoney.js';
import { MoneyRow } from '../MoneyRow.jsx';
import { RingWithFigure } from '../RingWithFigure.jsx';

export function CategoryRing({ byCategory, spentMinor, catalogue }) {
  const { t } = useTranslation();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  const slices = byCategory.map(({ key, minor }) => ({
    key,
    label: lookOf(key).name,
    color: lookOf(key).color,
    value: minor,
    text: money.exact(minor),
  }));
  return (
    <Panel style={styles.ring}>
      <RingWithFigure
        label={t('spending.reports.byCategory')}
        slices={slices}
        figure={{ label: t('spending.reports.spent'), value: money.exact(spentMinor) }}
      />
    </Panel>
  );
}

export function CategoryReport(report) {
  const { byCategory, period, catalogue } = report;
  const { t } = useTranslation();
  const screens = useScreens();
  const formats = useFormats();
  const money = useMoney(catalogue.currency);
  const lookOf = useCategoryLook(catalogue);
  // A category that was refunded more than it took has no slice.
  const drawnMinor = sumBy(byCategory, ({ minor }) => Math.max(0, minor));
  return (
    <>
      <CategoryRing {...report} />
      <RowGroup>
        {byCategory.map(({ key, minor, visits }) => (
          <MoneyRow
            key={key}
            {...lookOf(key)}
            title={lookOf(key).name}
            detail={t('spending.reports.payments', { count: visits })}
            amount={money.exact(minor)}
            aside={minor > 0 && formats.percent(minor / drawnMinor)}
            onPress={() => screens.open('Transactions', { filter: { categoryId: key, period } })}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ ring: { paddingVertical: 20 } });
