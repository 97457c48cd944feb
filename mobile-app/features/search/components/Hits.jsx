import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { Loaded, PageScroll } from '../../../components/index.js';
import { useContributions, useToday, useVaultQuery } from '../../../hooks/index.js';
import { HitGroup } from './HitGroup.jsx';

const FIRST_HITS = 4;
const MORE_HITS = 20;

/** What every feature finds for a `text`, or has with a `tagId`. `renderBlank(text)` stands for nothing. */
export function Hits({ text = '', tagId, renderBlank }) {
  const sources = useContributions('search');
  const today = useToday();
  const [reach, setReach] = useState(null);
  const limits = reach?.text === text ? reach.limits : {};

  async function findIn(vault, { find, findTagged, labelKey, icon }) {
    const limit = limits[labelKey] ?? FIRST_HITS;
    const options = { limit: limit + 1, today };
    const hits = (await (tagId ? findTagged?.(vault, tagId, options) : text && find(vault, text, options))) || [];
    return { labelKey, icon, hits: hits.slice(0, limit), hasMore: hits.length > limit };
  }

  // The last answer stays while the next one loads, so each says what it was for.
  async function findAll(vault) {
    const groups = await Promise.all(sources.map((source) => findIn(vault, source)));
    return { sought: text, groups: groups.filter(({ hits }) => hits.length > 0) };
  }

  const query = useVaultQuery(['search', text, tagId, today, limits], findAll, {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const showMore = ({ labelKey, hits }) =>
    setReach({ text, limits: { ...limits, [labelKey]: hits.length + MORE_HITS } });

  function renderGroups({ sought, groups }) {
    if (groups.length === 0) return renderBlank(sought);
    return groups.map((group) => (
      <HitGroup key={group.labelKey} {...group} query={sought} onMore={() => showMore(group)} />
    ));
  }

  return (
    <Loaded query={query}>
      {(found) => (
        <PageScroll gap="lg" keyboardDismissMode="on-drag">
          {renderGroups(found)}
        </PageScroll>
      )}
    </Loaded>
  );
}
