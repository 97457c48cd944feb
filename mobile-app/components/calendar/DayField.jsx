import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../context/ClockProvider.jsx';
import { useFormats } from '../../hooks/useFormats.js';
import { addDays, monthOf } from '../../utils/dates/index.js';
import { Chip, ChipRow } from '../basics/Chip.jsx';
import { Column } from '../basics/Stack.jsx';
import { PickerField } from '../forms/PickerField.jsx';
import { Sheet } from '../sheets/Sheet.jsx';
import { MonthGrid } from './MonthGrid.jsx';
import { MonthPager } from './PeriodPager.jsx';

const SHORTCUTS = {
  ahead: [
    [0, 'common.today'],
    [1, 'common.tomorrow'],
    [7, 'common.inAWeek'],
  ],
  back: [
    [0, 'common.today'],
    [-1, 'common.yesterday'],
  ],
};

/** A calendar under shortcuts, which look "ahead" or "back". `Grid` is for a MonthGrid that brings its own marks. */
export function DayChooser({ value, onChange, looks = 'ahead', min, max, Grid = MonthGrid }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? today));
  const shortcuts = SHORTCUTS[looks]
    .map(([offset, labelKey]) => ({ day: addDays(today, offset), labelKey }))
    .filter(({ day }) => !(day < min || day > max));
  return (
    <Column gap="sm">
      <ChipRow>
        {shortcuts.map(({ day, labelKey }) => (
          <Chip key={day} label={t(labelKey)} selected={day === value} onPress={() => onChange(day)} />
        ))}
      </ChipRow>
      <MonthPager month={month} onChange={setMonth}>
        <Grid steady month={month} value={value} onChange={onChange} min={min} max={max} />
      </MonthPager>
    </Column>
  );
}

/** A day such as "2027-03-10", or null where it is `optional`. */
export function DayField({ label, value, onChange, optional, looks, min, max, ...props }) {
  const formats = useFormats();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function pick(day) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        text={value && formats.relativeDay(value, today)}
        onPress={() => setIsOpen(true)}
        onClear={optional ? () => onChange(null) : undefined}
        {...props}
      />
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <DayChooser value={value} onChange={pick} looks={looks} min={min} max={max} />
      </Sheet>
    </>
  );
}
