import Folders from 'lucide-react-native/icons/folders';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { LibraryPage } from '../components/library/LibraryPage.jsx';

export function NotesScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <LibraryPage
      folderId={null}
      title={t('common.tabs.notes')}
      action={
        <IconButton icon={Folders} label={t('notes.folders.title')} onPress={() => screens.open('NoteFolders')} />
      }
    />
  );
}
