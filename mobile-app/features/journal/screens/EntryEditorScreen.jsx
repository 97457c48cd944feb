import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { BlankSlate, Ghosts, Loaded, Page } from '../../../components/index.js';
import { useDevice, useScreens, useVaultSnapshot } from '../../../hooks/index.js';
import { EntryEditor } from '../components/editor/EntryEditor.jsx';
import { openEntry } from '../services/index.js';

/** Opens the entry with `id` at any words that were `sought`, or a new one, which may be given a `day` and a `templateId`. */
export function EntryEditorScreen({ route }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const screens = useScreens();
  const query = useVaultSnapshot((vault) => openEntry(vault, route.params ?? {}, { now: clock.now(), t }));
  if (query.data) return <EntryEditor opened={query.data} sought={route.params?.sought} />;
  return (
    <Page title={t('common.tabs.journal')}>
      <Loaded query={query} ghost={<Ghosts count={2} cardHeight={44} />}>
        {() => (
          <BlankSlate
            icon={Trash}
            title={t('journal.gone.title')}
            message={t('journal.gone.message')}
            action={{ label: t('trash.title'), onPress: () => screens.replace('Trash', { type: 'entry' }) }}
          />
        )}
      </Loaded>
    </Page>
  );
}
