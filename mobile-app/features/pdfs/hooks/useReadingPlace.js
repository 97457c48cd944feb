import { useRef, useState } from 'react';

import { useDevice, useVault } from '../../../hooks/index.js';
import { loadPlace, savePlace } from '../services/documents.js';

/** The `page` being read, once one shows. It opens at `firstPage`, or else where the PDF was left, and is saved at each rest. */
export function useReadingPlace(pdf, firstPage) {
  const vault = useVault();
  const { clock } = useDevice();
  const [page, setPage] = useState(null);
  // Also for a WebView that the system has killed and started again.
  const latest = useRef(firstPage === undefined ? null : { page: firstPage });

  return {
    page,
    readPlace: async () => latest.current ?? loadPlace(vault, pdf.id),
    async notePlace(place, isResting) {
      latest.current = place;
      // A place that could not be saved is not worth interrupting the reader for.
      if (isResting) await savePlace(vault, pdf.id, place, clock.now()).catch(() => {});
      setPage(latest.current.page);
    },
  };
}
