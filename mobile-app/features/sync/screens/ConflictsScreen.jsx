import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { AppText, BlankSlate, Loaded, Page, PageList } from '../../../components/index.js';
import { useVaultQuery } from '../../../hooks/index.js';
import { ConflictCard } from '../components/ConflictCard.jsx';
import { loadConflicts } from '../services/conflicts.js';

export function ConflictsScreen() {
  const { t } = useTranslation();
  const query = useVaultQuery(['sync', 'conflicts', 'whole'], loadConflicts);
  const intro = (
    <AppText variant="small" tone="secondary">
      {t('sync.conflicts.intro')}
    </AppText>
  );
  return (
    <Page title={t('sync.conflicts.title')}>
      <Loaded query={query}>
        {(conflicts) => (
          <PageList
            data={conflicts}
            keyExtractor={({ copy }) => copy.id}
            renderItem={({ item }) => <ConflictCard conflict={item} />}
            ListHeaderComponent={conflicts.length > 0 ? intro : null}
            ListEmptyComponent={
              <BlankSlate
                icon={CheckCheck}
                title={t('sync.conflicts.emptyTitle')}
                message={t('sync.conflicts.emptyMessage')}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
