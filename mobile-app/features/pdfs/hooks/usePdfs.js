import { useQueryClient } from '@tanstack/react-query';

import { useVaultQuery } from '../../../hooks/index.js';
import { loadLibrary } from '../services/documents.js';
import { loadMarks } from '../services/marks.js';
import { loadReadings } from '../services/texts.js';

const LIBRARY = ['pdfs', 'library'];

export const useLibrary = () => useVaultQuery(LIBRARY, loadLibrary);

/** With `atOnce` it starts as the library listed it, which is without its `sourcePages`. */
export function usePdf(id, { atOnce }) {
  const client = useQueryClient();
  const placeholderData = () => (atOnce ? client.getQueryData(LIBRARY)?.find((pdf) => pdf.id === id) : undefined);
  return useVaultQuery(['pdfs', 'one', id], (vault) => vault.get('pdf', id), { placeholderData });
}

export const useMarks = (id) => useVaultQuery(['pdfs', 'marks', id], (vault) => loadMarks(vault, id)).data ?? [];

/** How far the text of every PDF has been read. */
export const useReadings = () => useVaultQuery(['pdfs', 'readings'], loadReadings).data ?? [];
