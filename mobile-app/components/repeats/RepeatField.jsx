import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats, useToday } from '../../hooks/index.js';
import { dayOf } from '../../utils/dates/index.js';
import { nextOccurrences } from '../../utils/repeats/index.js';
import { PickerField, Sheet } from '../index.js';
import { RepeatBuilder } from './RepeatBuilder.jsx';
import { PREVIEWED_DATES } from './RulePreview.jsx';
import { useRepeatWords } from './useRepeatWords.js';

/** An RRULE, or null for none. `start` is the day or moment that it counts from: today, if there is none. */
export function RepeatField({ label, value, onChange, start, error }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const wordsFor = useRepeatWords();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const firstDay = dayOf(start ?? today);
  const days = value ? nextOccurrences(value, firstDay, PREVIEWED_DATES) : [];
  const dates = days.map((day) => formats.relativeDay(day, today)).join(' · ');

  function pick(rrule) {
    setIsOpen(false);
    onChange(rrule);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={Repeat}
        text={value && wordsFor(value, firstDay)}
        placeholder={t('repeats.never')}
        hint={dates && t('repeats.nextDates', { dates })}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RepeatBuilder value={value} start={firstDay} onChange={pick} />
      </Sheet>
    </>
  );
}
