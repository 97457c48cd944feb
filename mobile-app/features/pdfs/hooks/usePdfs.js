import { useVaultQuery } from '../../../hooks/index.js';
import { loadLibrary } from '../services/documents.js';
import { loadMarks } from '../services/marks.js';
import { loadReadings } from '../services/texts.js';

export const useLibrary = () => useVaultQuery(['pdfs', 'library'], loadLibrary);

export const usePdf = (id) => useVaultQuery(['pdfs', 'one', id], (vault) => vault.get('pdf', id));

export const useMarks = (id) => useVaultQuery(['pdfs', 'marks', id], (vault) => loadMarks(vault, id)).data ?? [];

/** How far the text of every PDF has been read. */
export const useReadings = () => useVaultQuery(['pdfs', 'readings'], loadReadings).data ?? [];
