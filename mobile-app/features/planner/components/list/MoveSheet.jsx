import { useTranslation } from 'react-i18next';

import { DayChooser, Sheet } from '../../../../components/index.js';
import { dayOfItem } from '../../model/schedule.js';

/** A calendar, open while there is an `item` to move. */
export function MoveSheet({ item, onMove, onClose }) {
  const { t } = useTranslation();

  function pick(day) {
    onClose();
    if (day !== dayOfItem(item)) onMove(item, day);
  }

  return (
    <Sheet open={Boolean(item)} title={t('planner.moveTo.chosen')} onClose={onClose}>
      <DayChooser value={item && dayOfItem(item)} onChange={pick} />
    </Sheet>
  );
}
