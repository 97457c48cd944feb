import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Segments } from '../../../components/index.js';
import { useFormats, useFrame, usePerk, useSetting, useToday } from '../../../hooks/index.js';
import { PremiumOnly } from '../../premium/index.js';
import { PlannerList } from '../components/list/PlannerList.jsx';
import { Timeline } from '../components/timeline/Timeline.jsx';
import { TimelinePreview } from '../components/timeline/TimelinePreview.jsx';
import { plannerViewSetting } from '../services/settings.js';

const VIEWS = { list: List, timeline: Clock };
const NARROWEST_WITH_ICONS = 375;

/** The app opens on the view that was last chosen, but never on the offer of one. */
function useView() {
  const [kept, keep] = useSetting(plannerViewSetting);
  const [view, setView] = useState(usePerk('timeline') ? kept : 'list');

  function choose(chosen) {
    setView(chosen);
    keep(chosen);
  }

  return [view, choose];
}

export function PlannerScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const hasIcons = useFrame().width >= NARROWEST_WITH_ICONS;
  const [view, setView] = useView();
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
