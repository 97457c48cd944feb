import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, ListRow, RowGroup, SectionTitle } from '../../../components/index.js';
import { useFormats, useLook, useScreens, useVaultQuery } from '../../../hooks/index.js';
import { loadYearHabits } from '../services/index.js';

const SKIES = { morning: Sunrise, afternoon: Sun, evening: Sunset, night: MoonStar };

/** The year's tags and favourite times to write. They load after the rest, since they need a row of every entry. */
export function YearHabits({ year }) {
  const { data: habits } = useVaultQuery(['yearReview', 'habits', year], (vault) => loadYearHabits(vault, year));
  if (!habits) return null;
  return (
    <>
      {habits.themes.length > 0 && <Themes themes={habits.themes} />}
      {(habits.partOfDay ?? habits.weekday) !== null && <Times {...habits} />}
    </>
  );
}

function Themes({ themes }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Column gap="xs">
      <SectionTitle title={t('yearReview.themes')} />
      <ChipRow>
        {themes.map(({ id, name, count }) => (
          <Chip
            key={id}
            icon={Hash}
            label={t('yearReview.theme', { name, count })}
            spokenLabel={t('common.labelledValue', { label: name, value: t('journal.count', { count }) })}
            onPress={() => screens.open('Tag', { id })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

function Times({ partOfDay, weekday }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { hues } = useLook().colors;
  return (
    <Column gap="sm">
      <SectionTitle title={t('yearReview.times')} />
      <RowGroup>
        {partOfDay && (
          <ListRow icon={SKIES[partOfDay]} color={hues.orange} title={t(`yearReview.parts.${partOfDay}`)} />
        )}
        {weekday !== null && (
          <ListRow
            icon={CalendarDays}
            color={hues.teal}
            title={t('yearReview.weekday', { weekday: formats.weekday(weekday) })}
          />
        )}
      </RowGroup>
    </Column>
  );
}
