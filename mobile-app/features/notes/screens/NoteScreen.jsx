import FileX from 'lucide-react-native/icons/file-x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate, LoadedPage, Page } from '../../../components/index.js';
import { useScreens, useVaultSnapshot } from '../../../hooks/index.js';
import { NotePage } from '../components/editor/NotePage.jsx';
import { useNoteDraft } from '../hooks/useNoteDraft.js';

/** Opens the note `id`, at the matches of a search that was `sought`, or begins one with a `folderId` and `tagIds`. */
export function NoteScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const query = useVaultSnapshot((vault) => (params.id ? vault.get('note', params.id) : null));
  if (!params.id) return <OpenNote opened={params} />;
  return (
    <LoadedPage title={t('notes.note')} query={query} missing={<DeletedNote />}>
      {(note) => <OpenNote opened={note} sought={params.sought} />}
    </LoadedPage>
  );
}

function OpenNote({ opened, sought }) {
  const { t } = useTranslation();
  const editor = useRef(null);
  const draft = useNoteDraft(opened, editor);
  const atFirst = draft.generation === 0 && { isNew: !opened.id, sought };
  if (!draft.isDeleted) return <NotePage key={draft.generation} editor={editor} draft={draft} {...atFirst} />;
  return (
    <Page title={t('notes.note')}>
      <DeletedNote />
    </Page>
  );
}

function DeletedNote() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <BlankSlate
      icon={FileX}
      title={t('notes.gone.title')}
      message={t('notes.gone.message')}
      action={{ label: t('notes.gone.openTrash'), onPress: () => screens.replace('Trash', { type: 'note' }) }}
    />
  );
}
