import { useState } from 'react';

import { useVaultSnapshot } from '../../../hooks/index.js';
import { keepingAccountsOf } from '../model/index.js';
import { useCatalogue } from './useBooks.js';

/** Sync can delete an account that the form has chosen, so those that were there stay until the editor closes. */
function useWithoutLosingAccounts(latest) {
  const [known, setKnown] = useState({ latest, catalogue: latest });
  if (known.latest !== latest) setKnown({ latest, catalogue: keepingAccountsOf(known.catalogue, latest) });
  return known.catalogue;
}

/**
 * An editor's query for LoadedPage: what `load(vault)` read, which stays still, and the `catalogue`,
 * which stays current. With `needsAccount` it finds nothing until there is one.
 */
export function useEditorStart(load, { needsAccount } = {}) {
  const snapshot = useVaultSnapshot(load);
  const live = useCatalogue();
  const catalogue = useWithoutLosingAccounts(live.data);
  if (!snapshot.data) return snapshot;
  if (!catalogue) return live;
  return { data: needsAccount && catalogue.accounts.length === 0 ? null : { ...snapshot.data, catalogue } };
}
