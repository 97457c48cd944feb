import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileClock from 'lucide-react-native/icons/file-clock';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Panel, Points } from '../../../components/index.js';
import { useLook } from '../../../hooks/index.js';
import { PERKS } from '../../../services/premium/index.js';
import { useAi } from '../../ai/index.js';

const LOOKS = {
  timeline: { icon: CalendarClock, hue: 'violet' },
  unlimitedAi: { icon: Sparkles, hue: 'rose' },
  history: { icon: FileClock, hue: 'amber' },
  reports: { icon: ChartPie, hue: 'teal' },
  noAds: { icon: MegaphoneOff, hue: 'blue' },
};

/** What Premium unlocks. Nobody should pay for AI and only then learn that their phone has none. */
export function PerkList() {
  const { t } = useTranslation();
  const { colors } = useLook();
  const hasAi = useAi().isAvailable;
  const points = PERKS.map((perk) => ({
    icon: LOOKS[perk].icon,
    color: colors.hues[LOOKS[perk].hue],
    title: t(`premium.perks.${perk}.title`),
    message: perk === 'unlimitedAi' && !hasAi ? t('premium.noAiHere') : t(`premium.perks.${perk}.message`),
  }));
  return (
    <Panel>
      <Points points={points} />
    </Panel>
  );
}
