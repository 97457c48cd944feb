import { useVaultQuery } from '../../../hooks/index.js';
import { createTagDirectory } from '../model/index.js';
import { loadTags } from '../services/index.js';

const NO_TAGS = createTagDirectory([]);

export const useTagsQuery = (options) => useVaultQuery(['tags'], loadTags, options);

/** The tag directory, which is empty until it has loaded. */
export const useTags = () => useTagsQuery().data ?? NO_TAGS;
