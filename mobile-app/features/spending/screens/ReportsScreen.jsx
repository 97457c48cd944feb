import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BlankSlate,
  Chip,
  Ghosts,
  Loaded,
  Page,
  PageScroll,
  PeriodPager,
  Segments,
} from '../../../components/index.js';
import { usePerk, useToday } from '../../../hooks/index.js';
import { addMonths, monthOf } from '../../../utils/dates/index.js';
import { PremiumOnly } from '../../premium/index.js';
import { CategoryReport } from '../components/reports/CategoryReport.jsx';
import { MerchantReport } from '../components/reports/MerchantReport.jsx';
import { MonthlyReport } from '../components/reports/MonthlyReport.jsx';
import { ReportsTeaser } from '../components/reports/ReportsTeaser.jsx';
import { usePeriodName } from '../hooks/usePeriodName.js';
import { useReport } from '../hooks/useReport.js';
import { periodAround } from '../model/index.js';

const VIEWS = { category: CategoryReport, merchant: MerchantReport, month: MonthlyReport };
const MONTHS_IN = { month: 1, year: 12 };

export function ReportsScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('category');
  const [wantsYear, setWantsYear] = useState(false);
  const yearChip = usePerk('reports') && view !== 'month' && (
    <Chip label={t('spending.reports.year')} selected={wantsYear} onPress={() => setWantsYear(!wantsYear)} />
  );
  return (
    <Page title={t('spending.reports.title')} actions={yearChip}>
      <PremiumOnly perk="reports" preview={<ReportsTeaser />}>
        <Hub view={view} onView={setView} unit={wantsYear || view === 'month' ? 'year' : 'month'} />
      </PremiumOnly>
    </Page>
  );
}

function Hub({ view, onView, unit }) {
  const { t } = useTranslation();
  const periodName = usePeriodName();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const period = periodAround(unit, month);

  function step(direction) {
    const next = addMonths(month, direction * MONTHS_IN[unit]);
    setMonth(next < thisMonth ? next : thisMonth);
  }

  return (
    <PageScroll>
      <Segments
        label={t('spending.reports.title')}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`spending.reports.views.${value}`) }))}
        value={view}
        onChange={onView}
      />
      <PeriodPager unit={unit} title={periodName(period)} onStep={step} atEnd={period.to >= thisMonth} />
      <Report period={period} as={VIEWS[view]} />
    </PageScroll>
  );
}

function Report({ period, as: Body }) {
  const { t } = useTranslation();
  const query = useReport(period);
  const blank = (
    <BlankSlate icon={ChartColumn} title={t('spending.reports.none')} message={t('spending.reports.why')} />
  );
  return (
    <Loaded query={query} ghost={<Ghosts count={2} cardHeight={240} />}>
      {(report) => (report.byCategory.length > 0 ? <Body {...report} /> : blank)}
    </Loaded>
  );
}
