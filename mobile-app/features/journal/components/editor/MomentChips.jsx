import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, DayChooser, Sheet, TimeChooser } from '../../../../components/index.js';
import { useFormats, useToday } from '../../../../hooks/index.js';
import { daysBetween } from '../../../../utils/dates/index.js';

/** The entry's date and time, each a tap away from being changed. */
export function MomentChips({ entry: { day, time }, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const thisYearsStyle = daysBetween(day, today) > 1 ? 'medium' : 'short';
  const date = formats.day(day, day.slice(0, 4) === today.slice(0, 4) ? thisYearsStyle : 'shortWithYear');
  return (
    <>
      <ChipWithSheet icon={Calendar} label={t('journal.editor.date')} text={date} onPick={(day) => onChange({ day })}>
        {(pick) => <DayChooser looks="back" value={day} max={day > today ? day : today} onChange={pick} />}
      </ChipWithSheet>
      <ChipWithSheet
        icon={Clock}
        label={t('common.time')}
        text={formats.time(time)}
        onPick={(time) => onChange({ time })}
      >
        {(pick) => <TimeChooser value={time} onChange={pick} />}
      </ChipWithSheet>
    </>
  );
}

function ChipWithSheet({ icon, label, text, onPick, children }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function pick(value) {
    setIsOpen(false);
    onPick(value);
  }

  return (
    <>
      <Chip
        icon={icon}
        label={text}
        spokenLabel={t('common.labelledValue', { label, value: text })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {children(pick)}
      </Sheet>
    </>
  );
}
