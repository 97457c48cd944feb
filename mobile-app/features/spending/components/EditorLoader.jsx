import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Loaded, Page } from '../../../components/index.js';
import { useScreens, useVaultSnapshot } from '../../../hooks/index.js';
import { useCatalogue } from '../hooks/useBooks.js';
import { keepingAccountsOf } from '../model/index.js';

/** Sync can delete an account that the form has chosen, so those that were there stay until the editor closes. */
function useWithoutLosingAccounts(latest) {
  const [known, setKnown] = useState({ latest, catalogue: latest });
  if (known.latest !== latest) setKnown({ latest, catalogue: keepingAccountsOf(known.catalogue, latest) });
  return known.catalogue;
}

/**
 * Shows an editor once `load(vault)` has read its record. `children` gets what was loaded, which
 * stays still, and the `catalogue`, which stays current.
 */
export function EditorLoader({ title, load, needsAccount, children }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const snapshot = useVaultSnapshot(load);
  const live = useCatalogue();
  const catalogue = useWithoutLosingAccounts(live.data);
  const lacksAccount = needsAccount && catalogue?.accounts.length === 0;
  if (snapshot.data && catalogue && !lacksAccount) return children({ ...snapshot.data, catalogue });

  return (
    <Page title={title}>
      <Loaded query={snapshot.data ? live : snapshot}>
        {() => (
          <BlankSlate
            icon={Landmark}
            title={t('spending.accounts.none')}
            message={t('spending.welcome.steps.account.detail')}
            action={{ label: t('spending.welcome.action'), onPress: () => screens.open('AccountEditor') }}
          />
        )}
      </Loaded>
    </Page>
  );
}
