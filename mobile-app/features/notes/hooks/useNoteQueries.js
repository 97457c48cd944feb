import { useVaultQuery } from '../../../hooks/index.js';
import { loadConflicts, loadDirectory, loadFolders } from '../services/index.js';

// These hold functions and thousands of rows, which react-query would compare one by one.
const AS_LOADED = { structuralSharing: false };
const NONE = [];

export const useFolders = () => useVaultQuery(['notes', 'folders'], loadFolders, AS_LOADED);

/** Undefined until it has loaded. */
export const useDirectory = () => useVaultQuery(['notes', 'directory'], loadDirectory, AS_LOADED).data;

export const useConflicts = () => useVaultQuery(['notes', 'conflicts'], loadConflicts).data ?? NONE;
