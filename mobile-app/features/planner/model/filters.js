import { createMatcher } from '../../../services/search/index.js';
import { writingOf } from './steps.js';

export const NO_FILTER = { text: '', projectId: null, tagId: null, priority: null };

export const isFiltering = ({ text, ...labels }) => Boolean(text.trim()) || Object.values(labels).some(Boolean);

/** The names of an item's tags, place and project count among its words. */
export function createItemFilter({ text, projectId, tagId, priority }, { tags, places, projects }) {
  const matcher = createMatcher(text);
  const namesOf = (item) =>
    [...tags.of(item.tagIds), places.get(item.placeId), projects.find(({ id }) => id === item.projectId)].map(
      (named) => named?.name,
    );
  const isNamed = ({ name }) => matcher.matchesText(name);
  const [namedTags, namedProjects] = [tags.all.filter(isNamed), projects.filter(isNamed)];
  return {
    matcher,
    /** Whether the text is the name of a tag or a project. */
    namesLabel: namedTags.length + namedProjects.length > 0,
    passes: (item) =>
      (!projectId || item.projectId === projectId) &&
      (!priority || item.priority === priority) &&
      (!tagId || tags.has(item.tagIds, tagId)) &&
      (matcher.isEmpty || matcher.matchesText(item.title, writingOf(item), ...namesOf(item))),
    /** Whether a bucket with these `labels` can hold anything that passes, other than by its own words. */
    mayPassIn: (labels) =>
      (matcher.isEmpty ||
        namedTags.some(({ id }) => tags.has(labels.tagIds, id)) ||
        namedProjects.some(({ id }) => id in labels.projects)) &&
      (!projectId || projectId in labels.projects) &&
      (!priority || labels.priorities.includes(priority)) &&
      (!tagId || tags.has(labels.tagIds, tagId)),
  };
}
