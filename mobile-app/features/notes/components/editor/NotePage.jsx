import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSymlink from 'lucide-react-native/icons/file-symlink';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pin from 'lucide-react-native/icons/pin';
import Signature from 'lucide-react-native/icons/signature';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';

import { RichTextEditor } from '../../../../components/editor/index.js';
import { IconButton, Page } from '../../../../components/index.js';
import { useAction, useLook } from '../../../../hooks/index.js';
import { useDrawing } from '../../hooks/useDrawing.jsx';
import { useMomentWords } from '../../hooks/useMomentWords.js';
import { useNoteMenu } from '../../hooks/useNoteMenu.js';
import { useNotePhotos } from '../../hooks/useNotePhotos.jsx';
import { useDirectory } from '../../hooks/useNoteQueries.js';
import { useWikilinks } from '../../hooks/useWikilinks.jsx';
import { useWritingHelp } from '../../hooks/useWritingHelp.jsx';
import { Backlinks } from './Backlinks.jsx';
import { NoteHeading } from './NoteHeading.jsx';

export function NotePage({ editor, draft, isNew, sought }) {
  const { t } = useTranslation();
  const act = useAction();
  const moments = useMomentWords();
  const { largeText } = useLook();
  const directory = useDirectory();
  const { wikilinks, handlers } = useWikilinks({ editor, draft, directory });
  const drawing = useDrawing(editor);
  const photos = useNotePhotos(draft);
  const titleOf = (id) => directory?.titleOf(id);
  const help = useWritingHelp(editor, titleOf);
  const showMenu = useNoteMenu({ editor, draft, help, titleOf });

  function insert(command) {
    editor.current.run(command);
    editor.current.focus();
  }

  const tools = [
    { key: 'photos', icon: ImagePlus, label: t('photos.add.title'), onPress: photos.add },
    { key: 'link', icon: FileSymlink, label: t('notes.links.add'), onPress: () => insert('startWikilink') },
    { key: 'table', icon: Table, label: t('notes.table'), onPress: () => insert('insertTable') },
    { key: 'ink', icon: Signature, label: t('notes.drawing.title'), onPress: () => drawing.open() },
  ];
  const stored = directory?.get(draft.id);
  const state = stored
    ? [!largeText && moments.brief(stored.editedAt), t('notes.saved')].filter(Boolean).join(' · ')
    : t('notes.new');

  return (
    <Page
      title={t('notes.note')}
      subtitle={draft.status === 'failed' ? t('common.notSavedYet') : state}
      actions={
        <>
          <IconButton
            icon={Pin}
            label={t('notes.pin')}
            active={draft.pinned}
            iconFilled={draft.pinned}
            onPress={() => draft.set({ pinned: !draft.pinned })}
          />
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={showMenu} />
        </>
      }
    >
      <RichTextEditor
        ref={editor}
        initialDoc={draft.body}
        label={t('notes.text')}
        placeholder={t('notes.placeholder')}
        sought={sought}
        tools={tools}
        wikilinks={wikilinks}
        onChange={draft.setBody}
        onEvent={(event) => act(() => ({ ...handlers, inkPressed: drawing.open })[event.type](event))}
        header={
          <NoteHeading draft={draft} directory={directory} isNew={isNew} onNext={() => editor.current.focus('start')}>
            {photos.shelf}
          </NoteHeading>
        }
        footer={directory && <Backlinks noteId={draft.id} directory={directory} />}
      />
      {drawing.sheet}
      {help.sheet}
    </Page>
  );
}
