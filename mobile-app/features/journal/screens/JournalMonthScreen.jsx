import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../../components/index.js';
import { EntryCalendar } from '../components/views/EntryCalendar.jsx';
import { NO_FILTERS } from '../model/index.js';

/** The calendar at one month, for other screens to lead to and come back from. */
export function JournalMonthScreen({ route }) {
  const { t } = useTranslation();
  const [focus, setFocus] = useState({ month: route.params.month });
  return (
    <Page title={t('common.tabs.journal')}>
      <EntryCalendar filters={NO_FILTERS} focus={focus} onFocus={setFocus} />
    </Page>
  );
}
