import { useTranslation } from 'react-i18next';

import { Loaded, Notice, Page, PageScroll } from '../../../components/index.js';
import { useVaultSnapshot } from '../../../hooks/index.js';
import { VersionChoices } from '../components/history/VersionChoices.jsx';
import { VersionViews } from '../components/history/VersionViews.jsx';
import { useMomentWords } from '../hooks/useMomentWords.js';
import { loadVersion } from '../services/index.js';

/** One version of a note. An edit that lost to another phone's is shown here too, and needs no premium. */
export function VersionScreen({ route }) {
  const { t } = useTranslation();
  const moments = useMomentWords();
  const query = useVaultSnapshot((vault) => loadVersion(vault, route.params.id));
  const version = query.data?.version;
  const isConflict = version?.reason === 'conflict';

  return (
    <Page
      title={t(isConflict ? 'notes.conflict.screen' : 'notes.history.version')}
      subtitle={version && moments.full(version.savedAt)}
      footer={version && <VersionChoices {...query.data} />}
    >
      <Loaded query={query}>
        {(loaded) => (
          <PageScroll>
            {isConflict && <Notice message={t('notes.conflict.explanation')} />}
            <VersionViews {...loaded} />
          </PageScroll>
        )}
      </Loaded>
    </Page>
  );
}
