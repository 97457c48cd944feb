import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Ghosts, IconButton, Loaded, Page } from '../../../components/index.js';
import { useSelection } from '../../../components/selection/index.js';
import { useScreens } from '../../../hooks/index.js';
import { FirstPage } from '../components/home/FirstPage.jsx';
import { JournalMenu } from '../components/JournalMenu.jsx';
import { SelectedEntries } from '../components/SelectedEntries.jsx';
import { JournalViews } from '../components/views/JournalViews.jsx';
import { useJournalQuery } from '../hooks/useJournalQuery.js';
import { NO_FILTERS } from '../model/index.js';
import { loadWrittenDays } from '../services/index.js';

export function JournalScreen() {
  const { t } = useTranslation();
  const query = useJournalQuery(['days'], loadWrittenDays);
  const selection = useSelection();
  const [filters, setFilters] = useState(NO_FILTERS);
  const actions = selection.ids ? <SelectedEntries selection={selection} filters={filters} /> : USUAL_ACTIONS;
  return (
    <Page title={t('common.tabs.journal')} subtitle={selection.words} actions={actions}>
      <Loaded query={query} ghost={<Ghosts count={4} cardHeight={128} />}>
        {(days) =>
          days.length > 0 ? (
            <JournalViews writtenDays={days} filters={filters} onFilter={setFilters} selection={selection} />
          ) : (
            <FirstPage />
          )
        }
      </Loaded>
    </Page>
  );
}

function UsualActions() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <>
      <JournalMenu />
      <IconButton icon={SquarePen} label={t('journal.new')} onPress={() => screens.open('EntryEditor')} />
    </>
  );
}

// One element for good, so that each letter of a search does not render it again.
const USUAL_ACTIONS = <UsualActions />;
