import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useTranslation } from 'react-i18next';

import { BlankSlate, IconButton, Loaded, Page } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { LibraryPage } from '../components/library/LibraryPage.jsx';
import { useFolderActions } from '../hooks/useFolderActions.jsx';
import { useFolders } from '../hooks/useNoteQueries.js';

export function FolderScreen({ route }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const query = useFolders();
  const folder = query.data?.get(route.params.id);
  const { showMenu, sheet } = useFolderActions(query.data, { onDeleted: screens.close });

  if (!folder) {
    return (
      <Page title={t('notes.folder')}>
        <Loaded query={query}>
          {() => <BlankSlate icon={FolderX} title={t('notes.folders.deleted')} message={t('notes.folders.gone')} />}
        </Loaded>
      </Page>
    );
  }

  return (
    <>
      <LibraryPage
        folderId={folder.id}
        title={folder.name}
        action={
          <IconButton
            icon={Ellipsis}
            label={t('common.moreFor', { name: folder.name })}
            onPress={() => showMenu(folder)}
          />
        }
      />
      {sheet}
    </>
  );
}
