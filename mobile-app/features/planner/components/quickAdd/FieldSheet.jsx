import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Chip,
  ChipRow,
  DayChooser,
  Sheet,
  SheetFooter,
  Stepper,
  TimeChooser,
} from '../../../../components/index.js';
import { RepeatBuilder } from '../../../../components/repeats/index.js';
import { useFormats, useToday } from '../../../../hooks/index.js';

const CHOOSERS = {
  date: DayChooser,
  time: TimeChooser,
  durationMin: DurationChooser,
  rrule: RepeatBuilder,
};

const USUAL_DURATIONS = [15, 30, 45, 60, 90, 120, 180];
const STEP_MIN = 5;

/** The picker for one field, open while there is a `field`. */
export function FieldSheet({ field, understood, onPick, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const Chooser = CHOOSERS[field];

  function pick(value) {
    onPick(value);
    onClose();
  }

  return (
    <Sheet open={Boolean(field)} title={field && t(`quickAdd.fields.${field}`)} onClose={onClose}>
      {Chooser && <Chooser value={understood[field]} start={understood.date ?? today} onChange={pick} />}
    </Sheet>
  );
}

function DurationChooser({ value, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [minutes, setMinutes] = useState(value ?? 30);
  return (
    <>
      <Stepper
        label={t('quickAdd.fields.durationMin')}
        variant="display"
        value={minutes}
        text={formats.duration(minutes)}
        min={STEP_MIN}
        step={STEP_MIN}
        onChange={setMinutes}
      />
      <ChipRow>
        {USUAL_DURATIONS.map((usual) => (
          <Chip
            key={usual}
            label={formats.duration(usual)}
            selected={usual === minutes}
            onPress={() => onChange(usual)}
          />
        ))}
      </ChipRow>
      <SheetFooter>
        <ActionButton label={t('common.done')} onPress={() => onChange(minutes)} />
      </SheetFooter>
    </>
  );
}
