import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, NoMatches, Page, SearchField } from '../../../components/index.js';
import { makeStyles, useVault } from '../../../hooks/index.js';
import { warmEverySearch } from '../../../services/search/index.js';
import { Hits } from '../components/Hits.jsx';

/** One search over everything, through each feature's own. */
export function SearchScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const vault = useVault();
  const [text, setText] = useState('');
  const wanted = useDeferredValue(text.trim());
  const invitation = <BlankSlate icon={Search} title={t('search.start.title')} message={t('search.start.message')} />;
  return (
    <Page title={t('common.search')}>
      <SearchField
        autoFocus
        label={t('search.label')}
        value={text}
        onChange={setText}
        onFocus={() => warmEverySearch(vault)}
        style={styles.field}
      />
      <Hits text={wanted} renderBlank={(sought) => (sought ? <NoMatches /> : invitation)} />
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({ field: { marginHorizontal: space.md, marginVertical: space.sm } }));
