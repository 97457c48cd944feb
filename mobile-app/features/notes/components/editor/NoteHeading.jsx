import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, Notice } from '../../../../components/index.js';
import { useLook } from '../../../../hooks/index.js';
import { tidyName } from '../../../../utils/names.js';
import { TagSheet, useTags } from '../../../tags/index.js';
import { useFolderQuestion } from '../../hooks/useFolderQuestion.js';
import { ConflictNotice } from '../history/ConflictNotice.jsx';
import { TitleInput } from './TitleInput.jsx';

/** What stands above a note's text: its title, folder and tags, and anything that needs saying. */
export function NoteHeading({ draft, directory, isNew, onNext }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const askForFolder = useFolderQuestion();
  const [isTagging, setIsTagging] = useState(false);
  const tags = useTags().of(draft.tagIds);
  const folder = directory?.tree.get(draft.folderId);
  const folderName = folder?.name ?? t(directory || !draft.folderId ? 'notes.noFolder' : 'notes.folder');
  const freeTitle = directory?.freeTitle(draft);

  async function move() {
    const folderId = await askForFolder({ folderId: draft.folderId });
    if (folderId !== undefined) draft.set({ folderId });
  }

  return (
    <Column gap="xs">
      <TitleInput value={draft.title} autoFocus={isNew} onChange={(title) => draft.set({ title })} onNext={onNext} />
      {directory && freeTitle !== tidyName(draft.title) && (
        <Notice
          tone="warning"
          message={t(folder ? 'notes.clash.inFolder' : 'notes.clash.atTop', { folder: folderName, title: freeTitle })}
        />
      )}
      <ChipRow scroll>
        <Chip
          icon={Folder}
          color={colors.hues[folder?.color]}
          label={folderName}
          spokenLabel={t('common.labelledValue', { label: t('notes.folder'), value: folderName })}
          onPress={move}
        />
        {tags.map(({ id, name }) => (
          <Chip key={id} icon={Hash} label={name} onPress={() => setIsTagging(true)} />
        ))}
        {tags.length === 0 && <Chip icon={Tag} label={t('notes.addTags')} onPress={() => setIsTagging(true)} />}
      </ChipRow>
      <ConflictNotice noteId={draft.id} />
      <TagSheet
        open={isTagging}
        onClose={() => setIsTagging(false)}
        value={draft.tagIds}
        onChange={(tagIds) => draft.set({ tagIds })}
      />
    </Column>
  );
}
