import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/index.js';
import { useDialogs } from '../../../hooks/index.js';

/** Two chips that narrow the map to some of the `years`. A null end is open. */
export function YearRange({ years, value, onChange }) {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  if (years.length === 0) return null;
  const shown = { from: value.from ?? years[0], to: value.to ?? years.at(-1) };

  async function pick(end, allowed) {
    const options = years.filter(allowed).map((year) => ({ value: year, label: year }));
    const year = await choose({ title: t(`journalMap.pickYear.${end}`), options, value: shown[end] });
    if (year) onChange({ ...value, [end]: year });
  }

  return (
    <ChipRow>
      <Chip
        icon={CalendarRange}
        label={t('journalMap.from', shown)}
        selected={shown.from !== years[0]}
        onPress={() => pick('from', (year) => year <= shown.to)}
      />
      <Chip
        label={t('journalMap.to', shown)}
        selected={shown.to !== years.at(-1)}
        onPress={() => pick('to', (year) => year >= shown.from)}
      />
    </ChipRow>
  );
}
