import { createMatcher } from '../../../services/search/index.js';

export const NO_FILTER = { text: '', projectId: null, tagId: null, priority: null };

export const isFiltering = ({ text, ...labels }) => Boolean(text.trim()) || Object.values(labels).some(Boolean);

/** @param tags The tag directory, since a tag can stand for several ids. */
export function createItemFilter({ text, projectId, tagId, priority }, tags) {
  const matcher = createMatcher(text);
  return {
    matcher,
    passes: (item) =>
      (!projectId || item.projectId === projectId) &&
      (!priority || item.priority === priority) &&
      (!tagId || tags.has(item.tagIds, tagId)) &&
      (matcher.isEmpty || matcher.matchesText(item.title, item.notes)),
    /** Whether a bucket with these `labels` can hold anything that passes. */
    mayPassIn: (labels) =>
      (!projectId || projectId in labels.projects) &&
      (!priority || labels.priorities.includes(priority)) &&
      (!tagId || tags.has(labels.tagIds, tagId)),
  };
}
