import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, LoadedPage } from '../../../components/index.js';
import { useDevice, useScreens, useVaultSnapshot } from '../../../hooks/index.js';
import { EntryEditor } from '../components/editor/EntryEditor.jsx';
import { openEntry } from '../services/index.js';

/**
 * Opens the entry with `id` at any words that were `sought`, or a new one. That may be given a `day`,
 * and a `templateId` or a `tool` to begin with: "photos" or "memo". One that `isJustMade` elsewhere
 * gets its place, weather and health like a new one.
 */
export function EntryEditorScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const screens = useScreens();
  const query = useVaultSnapshot((vault) => openEntry(vault, params, { now: clock.now(), t }));
  const [newer, setNewer] = useState(null);
  if (newer) return <EntryEditor key={newer.editId} opened={{ entry: newer, isNew: false }} onNewer={setNewer} />;
  const missing = (
    <BlankSlate
      icon={Trash}
      title={t('journal.gone.title')}
      message={t('journal.gone.message')}
      action={{ label: t('trash.title'), onPress: () => screens.replace('Trash', { type: 'entry' }) }}
    />
  );
  return (
    <LoadedPage
      title={t('common.tabs.journal')}
      query={query}
      ghost={<Ghosts count={2} cardHeight={44} />}
      missing={missing}
    >
      {(opened) => (
        <EntryEditor
          opened={opened}
          sought={params.sought}
          firstTool={params.tool}
          isJustMade={params.isJustMade}
          onNewer={setNewer}
        />
      )}
    </LoadedPage>
  );
}
