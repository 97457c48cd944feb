import FileSymlink from 'lucide-react-native/icons/file-symlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';

const ROWS_AT_ONCE = 10;

export function Backlinks({ noteId, directory }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const notes = directory.linkingTo(noteId);
  if (notes.length === 0) return null;
  return (
    <RowGroup title={t('notes.links.backlinks', { count: notes.length })}>
      {notes.slice(0, limit).map(({ id, title, folderId }) => (
        <ListRow
          key={id}
          icon={FileSymlink}
          title={title || t('notes.untitled')}
          detail={directory.tree.labelOf(folderId)}
          onPress={() => screens.open('NoteEditor', { id })}
        />
      ))}
      {notes.length > limit && (
        <ListRow title={t('common.showMore')} trailing={null} onPress={() => setLimit(limit * 3)} />
      )}
    </RowGroup>
  );
}
