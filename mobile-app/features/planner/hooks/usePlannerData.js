import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats, useLook, useToday, useVaultQuery } from '../../../hooks/index.js';
import { usePlaces } from '../../places/index.js';
import { useTags } from '../../tags/index.js';
import { createItemWords } from '../model/itemWords.js';
import { loadListed } from '../services/itemReads.js';
import { loadProgress, loadProjects } from '../services/projects.js';

const NO_PROJECTS = [];

// Occurrences already keep their identity, and comparing a thousand of them would delay a paint.
export const OCCURRENCE_QUERY = { structuralSharing: false, placeholderData: keepPreviousData };

/** Every occurrence that the list shows. */
export function useListedQuery() {
  const today = useToday();
  return useVaultQuery(['planner', 'listed', today], (vault) => loadListed(vault, today), OCCURRENCE_QUERY);
}

export const useProjects = () => useVaultQuery(['planner', 'projects'], loadProjects).data ?? NO_PROJECTS;

export const useProgressQuery = (options) => useVaultQuery(['planner', 'progress'], loadProgress, options);

/** How items are worded and coloured. Get it once for a list, and pass it to the rows. */
export function useItemLabels() {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { colors } = useLook();
  const projects = useProjects();
  const tags = useTags();
  const places = usePlaces();
  return useMemo(() => {
    const projectOf = (item) => projects.find(({ id }) => id === item.projectId);
    const hueOf = (item) => projectOf(item)?.color ?? 'violet';
    const fillOf = (item) => colors.fills[hueOf(item)];
    return {
      ...createItemWords({ t, formats, today }),
      projectOf,
      hueOf,
      fillOf,
      colorOf: (item) => colors.hues[hueOf(item)],
      /** A calendar's mark for a day with these items: a dot for each colour. */
      markOf: (items) =>
        items.length > 0
          ? { colors: [...new Set(items.map(fillOf))], label: t('timeline.planned', { count: items.length }) }
          : undefined,
      placeOf: (item) => places.labelOf(item.placeId),
      tagsOf: (item) => tags.of(item.tagIds).map(({ name }) => `#${name}`),
    };
  }, [t, formats, today, colors, projects, tags, places]);
}
