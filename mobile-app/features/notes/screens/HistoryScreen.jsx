import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Loaded, Page, PageScroll, RowGroup } from '../../../components/index.js';
import { useScreens, useVaultQuery } from '../../../hooks/index.js';
import { PremiumOnly } from '../../premium/index.js';
import { ConflictNotice } from '../components/history/ConflictNotice.jsx';
import { VersionRow } from '../components/history/VersionRow.jsx';
import { useDirectory } from '../hooks/useNoteQueries.js';
import { VERSIONS_KEPT } from '../model/index.js';
import { loadVersions } from '../services/index.js';

const ROWS_IN_PREVIEW = 4;

export function HistoryScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const screens = useScreens();
  const directory = useDirectory();
  const query = useVaultQuery(['notes', 'versions', id], (vault) => loadVersions(vault, id));

  return (
    <Page title={t('notes.history.title')} subtitle={directory?.titleOf(id)}>
      <Loaded query={query}>
        {(versions) => (
          <PremiumOnly perk="history" preview={<WaitingVersions versions={versions} />}>
            <PageScroll>
              <ConflictNotice noteId={id} />
              {versions.length > 0 ? (
                <RowGroup note={t('notes.history.rule', { kept: VERSIONS_KEPT })}>
                  {versions.map((version) => (
                    <VersionRow
                      key={version.id}
                      version={version}
                      onPress={() => screens.open('NoteVersion', { id: version.id })}
                    />
                  ))}
                </RowGroup>
              ) : (
                <BlankSlate
                  icon={History}
                  title={t('notes.history.empty')}
                  message={t('notes.history.rule', { kept: VERSIONS_KEPT })}
                />
              )}
            </PageScroll>
          </PremiumOnly>
        )}
      </Loaded>
    </Page>
  );
}

function WaitingVersions({ versions }) {
  const { t } = useTranslation();
  if (versions.length === 0) return null;
  return (
    <RowGroup title={t('notes.history.waiting', { count: versions.length })}>
      {versions.slice(0, ROWS_IN_PREVIEW).map((version) => (
        <VersionRow key={version.id} version={version} />
      ))}
    </RowGroup>
  );
}
