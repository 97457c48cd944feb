import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Segments } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useLatest } from '../../../../hooks/index.js';
import { monthOf } from '../../../../utils/dates/index.js';
import { NO_FILTERS } from '../../model/index.js';
import { FilterBar } from '../filters/FilterBar.jsx';
import { Welcome } from '../home/Welcome.jsx';
import { EntryCalendar } from './EntryCalendar.jsx';
import { EntryList } from './EntryList.jsx';
import { FilteredMap } from './FilteredMap.jsx';
import { FilteredPhotos } from './FilteredPhotos.jsx';

const VIEWS = ['list', 'calendar', 'photos', 'map'];

/** The four ways to look through a journal that has entries. */
export function JournalViews({ writtenDays, filters, onFilter, selection }) {
  const { t } = useTranslation();
  const [view, setView] = useState('list');
  const [calendarFocus, setCalendarFocus] = useState(null);
  const filtering = { filters, filterBar: <FilterBar filters={filters} onChange={onFilter} /> };

  function show(chosen) {
    selection.end();
    setView(chosen);
  }

  const clearFilters = () => onFilter(NO_FILTERS);
  const showDay = useLatest((day) => {
    setCalendarFocus({ month: monthOf(day), day });
    show('calendar');
  });
  const welcome = <Welcome writtenDays={writtenDays} onShowDay={showDay} />;

  return (
    <>
      <Segments
        label={t('journal.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`journal.views.${value}`) }))}
        value={view}
        onChange={show}
        style={styles.views}
      />
      {view === 'list' && (
        <EntryList {...filtering} welcome={welcome} selection={selection} onClearFilters={clearFilters} />
      )}
      {view === 'calendar' && <EntryCalendar {...filtering} focus={calendarFocus} onFocus={setCalendarFocus} />}
      {view === 'photos' && <FilteredPhotos {...filtering} onClearFilters={clearFilters} />}
      {view === 'map' && <FilteredMap {...filtering} />}
    </>
  );
}

const styles = StyleSheet.create({ views: { marginHorizontal: space.md, marginTop: 2, marginBottom: space.xs } });
