import GitCompare from 'lucide-react-native/icons/git-compare';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';
import { useConflicts } from '../../hooks/useNoteQueries.js';

/** Leads to the latest edit that lost to another phone's, in one note or in any. */
export function ConflictNotice({ noteId }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const conflicts = useConflicts().filter((version) => !noteId || version.noteId === noteId);
  if (conflicts.length === 0) return null;
  const [{ id, title }] = conflicts;
  return (
    <Notice
      icon={GitCompare}
      title={noteId ? t('notes.conflict.here') : t('notes.conflict.named', { title: title || t('notes.untitled') })}
      message={t('notes.conflict.waiting', { count: conflicts.length })}
      actions={[{ label: t('notes.conflict.review'), onPress: () => screens.open('NoteVersion', { id }) }]}
    />
  );
}
