import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Segments } from '../../../components/index.js';
import { useFormats, useFrame, useToday } from '../../../hooks/index.js';
import { PremiumOnly } from '../../premium/index.js';
import { PlannerList } from '../components/list/PlannerList.jsx';
import { Timeline } from '../components/timeline/Timeline.jsx';
import { TimelinePreview } from '../components/timeline/TimelinePreview.jsx';

const VIEWS = { list: List, timeline: Clock };
const NARROWEST_WITH_ICONS = 375;

export function PlannerScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const hasIcons = useFrame().width >= NARROWEST_WITH_ICONS;
  const [view, setView] = useState('list');
  // Null is today, whichever day that becomes.
  const [chosenDay, setChosenDay] = useState(null);
  const day = (view === 'timeline' && chosenDay) || today;
  const options = Object.entries(VIEWS).map(([value, icon]) => ({
    value,
    label: t(`planner.views.${value}`),
    icon: hasIcons && icon,
  }));

  return (
    <Page
      title={t('common.tabs.planner')}
      subtitle={formats.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'shortWithYear')}
      actions={<Segments label={t('planner.view')} options={options} value={view} onChange={setView} />}
    >
      {view === 'list' ? (
        <PlannerList />
      ) : (
        <PremiumOnly perk="timeline" preview={<TimelinePreview />}>
          <Timeline day={day} onChangeDay={(chosen) => setChosenDay(chosen === today ? null : chosen)} />
        </PremiumOnly>
      )}
    </Page>
  );
}
