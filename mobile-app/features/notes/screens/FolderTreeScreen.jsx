import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlankSlate, IconButton, ListRow, Loaded, Page, RowGroup, RowList } from '../../../components/index.js';
import { useLook, useScreens } from '../../../hooks/index.js';
import { toggled } from '../../../utils/collections.js';
import { FolderBranch } from '../components/folders/FolderBranch.jsx';
import { useFolderActions } from '../hooks/useFolderActions.jsx';
import { useFolders } from '../hooks/useNoteQueries.js';

export function FolderTreeScreen() {
  const { t } = useTranslation();
  const query = useFolders();
  const { create, showMenu, sheet } = useFolderActions(query.data);
  const newFolder = { label: t('notes.folders.new'), icon: FolderPlus, onPress: () => create(null) };
  const blank = (
    <BlankSlate
      icon={Folders}
      title={t('notes.folders.empty.title')}
      message={t('notes.folders.empty.message')}
      action={{ ...newFolder, label: t('notes.folders.empty.action') }}
    />
  );

  return (
    <Page title={t('notes.folders.title')} actions={query.data && <IconButton {...newFolder} />}>
      <Loaded query={query}>{(folders) => <Tree folders={folders} blank={blank} onMore={showMenu} />}</Loaded>
      {sheet}
    </Page>
  );
}

function Tree({ folders, blank, onMore }) {
  const [foldedIds, setFoldedIds] = useState([]);
  const isShown = ({ parentId }) => !folders.pathOf(parentId).some(({ id }) => foldedIds.includes(id));
  const renderFolder = (folder) => (
    <FolderBranch
      folder={folder}
      folders={folders}
      isFolded={foldedIds.includes(folder.id)}
      onFold={() => setFoldedIds(toggled(foldedIds, folder.id))}
      onMore={() => onMore(folder)}
    />
  );
  return (
    <RowList
      rows={folders.within(null).filter(isShown)}
      renderRow={renderFolder}
      blank={blank}
      ListFooterComponent={TrashLink}
    />
  );
}

function TrashLink() {
  const { t } = useTranslation();
  const { colors, space } = useLook();
  const screens = useScreens();
  return (
    <View style={{ paddingTop: space.md }}>
      <RowGroup>
        <ListRow
          icon={Trash}
          color={colors.secondary}
          title={t('trash.title')}
          onPress={() => screens.open('Trash', { type: 'note' })}
        />
      </RowGroup>
    </View>
  );
}
