import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';

import { RowGroup, TimeField } from '../../../components/index.js';
import { useFormats, useSetting } from '../../../hooks/index.js';
import { sumBy } from '../../../utils/collections.js';
import { lengthOf, wakingSpans } from '../model/daySpans.js';
import { wakingHoursSetting } from '../services/settings.js';

const ICONS = { start: Sunrise, end: Moon };

export function WakingHoursSection() {
  const { t } = useTranslation();
  const formats = useFormats();
  const [hours, setHours] = useSetting(wakingHoursSetting);
  const duration = formats.duration(sumBy(wakingSpans(hours), lengthOf));
  return (
    <RowGroup title={t('planner.waking.title')} note={t('planner.waking.note', { duration })}>
      {Object.entries(ICONS).map(([edge, icon]) => (
        <TimeField
          key={edge}
          asRow
          icon={icon}
          label={t(`planner.waking.${edge}`)}
          value={hours[edge]}
          onChange={(time) => setHours({ ...hours, [edge]: time })}
        />
      ))}
    </RowGroup>
  );
}
