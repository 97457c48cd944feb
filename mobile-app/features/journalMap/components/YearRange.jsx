import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/index.js';
import { useDialogs } from '../../../hooks/index.js';

/** Two chips that narrow the map to some of the `years`. A null end is open. */
export function YearRange({ years: written, value, onChange }) {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  // A chosen year stays on offer when a filter leaves nothing in it.
  const years = [...new Set([...written, value.from, value.to].filter(Boolean))].sort();
  if (years.length < 2 && !value.from && !value.to) return null;
  const shown = { from: value.from ?? years[0], to: value.to ?? years.at(-1) };

  async function pick(end, allowed) {
    const options = years.filter(allowed).map((year) => ({ value: year, label: year }));
    const year = await choose({ title: t(`journalMap.pickYear.${end}`), options, value: shown[end] });
    const outermost = years.at(end === 'from' ? 0 : -1);
    if (year) onChange({ ...value, [end]: year === outermost ? null : year });
  }

  return (
    <ChipRow>
      <Chip
        icon={CalendarRange}
        label={t('journalMap.from', shown)}
        selected={value.from !== null}
        onPress={() => pick('from', (year) => year <= shown.to)}
      />
      <Chip
        label={t('journalMap.to', shown)}
        selected={value.to !== null}
        onPress={() => pick('to', (year) => year >= shown.from)}
      />
    </ChipRow>
  );
}
