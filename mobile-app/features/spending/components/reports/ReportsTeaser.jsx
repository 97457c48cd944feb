import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DonutChart } from '../../../../components/charts/index.js';
import { Chip, IconDisc, Panel, Row } from '../../../../components/index.js';
import { useToday } from '../../../../hooks/index.js';
import { monthOf } from '../../../../utils/dates/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useReport } from '../../hooks/useReport.js';
import { periodAround } from '../../model/index.js';

const SHOWN = 6;

/** For those without premium: the shape of this month with no figures, or with nothing spent, an even ring. */
export function ReportsTeaser() {
  const { data } = useReport(periodAround('month', monthOf(useToday())));
  return data ? <Shape {...data} /> : null;
}

function Shape({ byCategory, catalogue }) {
  const { t } = useTranslation();
  const lookOf = useCategoryLook(catalogue);
  const evenly = catalogue.categories.filter(({ isIncome }) => !isIncome).map(({ id }) => ({ key: id, minor: 1 }));
  const shares = (byCategory.length > 0 ? byCategory : evenly).slice(0, SHOWN);
  return (
    <Panel style={styles.panel}>
      <DonutChart
        label={t('spending.reports.byCategory')}
        slices={shares.map(({ key, minor }) => ({ key, value: minor, color: lookOf(key).fill }))}
      >
        <IconDisc icon={Lock} size={64} />
      </DonutChart>
      <Row wrap style={styles.legend}>
        {shares.map(({ key }) => (
          <Chip key={key} label={lookOf(key).name} icon={lookOf(key).icon} color={lookOf(key).color} />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: 20 }, legend: { justifyContent: 'center', rowGap: 0 } });
