import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, IconButton, ListRow, Loaded, Page, PageScroll, RowGroup } from '../../../components/index.js';
import { useLook, useScreens } from '../../../hooks/index.js';
import { toggled } from '../../../utils/collections.js';
import { FolderBranch } from '../components/folders/FolderBranch.jsx';
import { useFolderActions } from '../hooks/useFolderActions.jsx';
import { useFolders } from '../hooks/useNoteQueries.js';

export function FolderTreeScreen() {
  const { t } = useTranslation();
  const { colors } = useLook();
  const screens = useScreens();
  const query = useFolders();
  const { create, showMenu, sheet } = useFolderActions(query.data);
  const newFolder = { label: t('notes.folders.new'), icon: FolderPlus, onPress: () => create(null) };

  return (
    <Page title={t('notes.folders.title')} actions={query.data && <IconButton {...newFolder} />}>
      <Loaded query={query}>
        {(folders) => (
          <PageScroll>
            {folders.childrenOf(null).length > 0 ? (
              <Tree folders={folders} onMore={showMenu} />
            ) : (
              <BlankSlate
                icon={Folders}
                title={t('notes.folders.empty.title')}
                message={t('notes.folders.empty.message')}
                action={{ ...newFolder, label: t('notes.folders.empty.action') }}
              />
            )}
            <RowGroup>
              <ListRow
                icon={Trash}
                color={colors.secondary}
                title={t('trash.title')}
                onPress={() => screens.open('Trash', { type: 'note' })}
              />
            </RowGroup>
          </PageScroll>
        )}
      </Loaded>
      {sheet}
    </Page>
  );
}

function Tree({ folders, onMore }) {
  const [foldedIds, setFoldedIds] = useState([]);
  const isShown = ({ parentId }) => !folders.pathOf(parentId).some(({ id }) => foldedIds.includes(id));
  return (
    <RowGroup>
      {folders
        .within(null)
        .filter(isShown)
        .map((folder) => (
          <FolderBranch
            key={folder.id}
            folder={folder}
            folders={folders}
            isFolded={foldedIds.includes(folder.id)}
            onFold={() => setFoldedIds(toggled(foldedIds, folder.id))}
            onMore={() => onMore(folder)}
          />
        ))}
    </RowGroup>
  );
}
