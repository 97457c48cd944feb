import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Loaded, Page } from '../../../components/index.js';
import { useScreens, useVaultSnapshot } from '../../../hooks/index.js';
import { useCatalogue } from '../hooks/useBooks.js';

/**
 * Shows an editor once `load(vault)` has read its record. `children` gets what was loaded, which
 * stays still, and the `catalogue`, which stays current.
 */
export function EditorLoader({ title, load, needsAccount, children }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const snapshot = useVaultSnapshot(load);
  const live = useCatalogue();
  const lacksAccount = needsAccount && live.data?.accounts.length === 0;
  if (snapshot.data && live.data && !lacksAccount) return children({ ...snapshot.data, catalogue: live.data });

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
