import { keepPreviousData } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Loaded, Page, PageScroll, SearchField } from '../../../components/index.js';
import { makeStyles, useContributions, useVaultQuery } from '../../../hooks/index.js';
import { HitGroup } from '../components/HitGroup.jsx';

const FIRST_HITS = 4;
const MORE_HITS = 20;

/** One search over everything, through each feature's own. */
export function SearchScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const sources = useContributions('search');
  const [text, setText] = useState('');
  const [limits, setLimits] = useState({});
  const wanted = useDeferredValue(text.trim());

  async function findIn(vault, { find, labelKey, icon }) {
    const limit = limits[labelKey] ?? FIRST_HITS;
    const hits = wanted ? await find(vault, wanted, { limit: limit + 1 }) : [];
    return { labelKey, icon, hits: hits.slice(0, limit), hasMore: hits.length > limit };
  }
  const findAll = async (vault) =>
    (await Promise.all(sources.map((source) => findIn(vault, source)))).filter(({ hits }) => hits.length > 0);
  const query = useVaultQuery(['search', wanted, limits], findAll, { placeholderData: keepPreviousData, gcTime: 0 });

  function type(typed) {
    setText(typed);
    setLimits({});
  }

  const renderGroup = (group) => (
    <HitGroup
      key={group.labelKey}
      {...group}
      query={wanted}
      onMore={() => setLimits({ ...limits, [group.labelKey]: group.hits.length + MORE_HITS })}
    />
  );
  const blank =
    wanted && !query.isPlaceholderData ? (
      <BlankSlate icon={SearchX} title={t('common.noMatches')} message={t('search.none')} />
    ) : (
      <BlankSlate icon={Search} title={t('search.start.title')} message={t('search.start.message')} />
    );

  return (
    <Page title={t('common.search')}>
      <SearchField autoFocus label={t('search.label')} value={text} onChange={type} style={styles.field} />
      <PageScroll gap="lg" keyboardDismissMode="on-drag">
        <Loaded query={query}>{(groups) => (groups.length > 0 ? groups.map(renderGroup) : blank)}</Loaded>
      </PageScroll>
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({ field: { marginHorizontal: space.md, marginVertical: space.sm } }));
