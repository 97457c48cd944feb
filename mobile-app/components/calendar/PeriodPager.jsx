import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormats } from '../../hooks/useFormats.js';
import { range } from '../../utils/collections.js';
import { addMonths } from '../../utils/dates/index.js';
import { ActionButton } from '../basics/ActionButton.jsx';
import { AppText } from '../basics/AppText.jsx';
import { IconButton } from '../basics/IconButton.jsx';
import { Column, Row } from '../basics/Stack.jsx';
import { ChoiceGrid } from '../forms/ChoiceGrid.jsx';

/** A period's `title` between buttons that call `onStep` with -1 and 1. `unit` is "week", "month" or "year". */
export function PeriodPager({ unit, title, onStep, onPressTitle, atStart, atEnd }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t(`common.previous.${unit}`)}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      {onPressTitle ? (
        <ActionButton variant="plain" label={title} onPress={onPressTitle} style={styles.title} />
      ) : (
        <AppText aria-live="polite" variant="strong" centered style={styles.title}>
          {title}
        </AppText>
      )}
      <IconButton icon={ChevronRight} label={t(`common.next.${unit}`)} disabled={atEnd} onPress={() => onStep(1)} />
    </Row>
  );
}

/** Pages through months above its `children`. Its title opens a year of months, to jump far. */
export function MonthPager({ month, onChange, children }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [year, setYear] = useState(null);

  function jumpTo(chosen) {
    setYear(null);
    onChange(chosen);
  }

  if (year === null) {
    return (
      <Column gap="sm">
        <PeriodPager
          unit="month"
          title={formats.month(month)}
          onStep={(step) => onChange(addMonths(month, step))}
          onPressTitle={() => setYear(Number(month.slice(0, 4)))}
        />
        {children}
      </Column>
    );
  }
  const options = range(12)
    .map((index) => addMonths(`${year}-01`, index))
    .map((value) => ({ value, label: formats.month(value, 'short') }));
  return (
    <Column gap="sm">
      <PeriodPager unit="year" title={String(year)} onStep={(step) => setYear(year + step)} />
      <ChoiceGrid label={t('common.month')} options={options} columns={3} value={month} onChange={jumpTo} />
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingHorizontal: 0 } });
