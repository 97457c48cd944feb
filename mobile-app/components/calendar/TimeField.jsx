import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceProvider.jsx';
import { useFormats } from '../../hooks/useFormats.js';
import { range } from '../../utils/collections.js';
import { MINUTES_PER_DAY, minutesOf, timeFromMinutes, twoDigits } from '../../utils/dates/index.js';
import { ActionButton } from '../basics/ActionButton.jsx';
import { ChoiceGrid } from '../forms/ChoiceGrid.jsx';
import { Labelled } from '../forms/Labelled.jsx';
import { PickerField } from '../forms/PickerField.jsx';
import { Segments } from '../forms/Segments.jsx';
import { Stepper } from '../forms/Stepper.jsx';
import { ListRow } from '../lists/ListRow.jsx';
import { Sheet } from '../sheets/Sheet.jsx';
import { SheetFooter } from '../sheets/SheetFooter.jsx';

const NOON = 12;
const MINUTES = range(12).map((index) => ({ value: index * 5, label: twoDigits(index * 5) }));

/** An hour and a minute in two taps, with single minutes on the stepper. Done calls `onChange`. */
export function TimeChooser({ value, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { uses24Hours } = useDevice().locale;
  const [total, setTotal] = useState(minutesOf(value ?? '09:00'));
  const [hour, minute] = [Math.floor(total / 60), total % 60];
  const halfStart = hour < NOON ? 0 : NOON;
  const hours = uses24Hours
    ? range(24).map((each) => ({ value: each, label: twoDigits(each) }))
    : range(NOON).map((each) => ({ value: halfStart + each, label: String(each || NOON) }));
  const halves = [
    { value: 0, label: t('common.clock.morning') },
    { value: NOON, label: t('common.clock.afternoon') },
  ];
  return (
    <>
      <Stepper
        label={t('common.time')}
        variant="display"
        value={total}
        text={formats.time(timeFromMinutes(total))}
        max={MINUTES_PER_DAY - 1}
        onChange={setTotal}
      />
      {!uses24Hours && (
        <Segments
          label={t('common.clock.half')}
          options={halves}
          value={halfStart}
          onChange={(start) => setTotal(total + (start - halfStart) * 60)}
        />
      )}
      <Labelled label={t('common.clock.hour')}>
        <ChoiceGrid
          label={t('common.clock.hour')}
          options={hours}
          columns={6}
          value={hour}
          onChange={(chosen) => setTotal(chosen * 60 + minute)}
        />
      </Labelled>
      <Labelled label={t('common.clock.minute')}>
        <ChoiceGrid
          label={t('common.clock.minute')}
          options={MINUTES}
          columns={6}
          value={minute}
          onChange={(chosen) => setTotal(hour * 60 + chosen)}
        />
      </Labelled>
      <SheetFooter>
        <ActionButton label={t('common.done')} onPress={() => onChange(timeFromMinutes(total))} />
      </SheetFooter>
    </>
  );
}

/** A time such as "15:00", or null where it is `optional`. With `asRow` it is a row of a RowGroup. */
export function TimeField({ label, value, onChange, optional, asRow, icon = Clock, ...props }) {
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const text = value && formats.time(value);

  function pick(time) {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      {asRow ? (
        <ListRow title={label} icon={icon} value={text} onPress={() => setIsOpen(true)} />
      ) : (
        <PickerField
          label={label}
          icon={icon}
          text={text}
          onPress={() => setIsOpen(true)}
          onClear={optional ? () => onChange(null) : undefined}
          {...props}
        />
      )}
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <TimeChooser value={value} onChange={pick} />
      </Sheet>
    </>
  );
}
