import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Column, GrowingInput, Notice } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useLook } from '../../../../hooks/index.js';
import { tidyName } from '../../../../utils/names.js';
import { TagChips } from '../../../tags/index.js';
import { useFolderQuestion } from '../../hooks/useFolderQuestion.js';
import { LONGEST_TITLE } from '../../model/index.js';
import { ConflictNotice } from '../history/ConflictNotice.jsx';

/** What stands above a note's text: its title, folder and tags, and anything that needs saying. */
export function NoteHeading({ draft, directory, isNew, onNext, children }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const askForFolder = useFolderQuestion();
  const folder = directory?.tree.get(draft.folderId);
  const folderName = folder?.name ?? t(directory || !draft.folderId ? 'notes.noFolder' : 'notes.folder');
  const freeTitle = directory?.freeTitle(draft);

  async function move() {
    const folderId = await askForFolder({ folderId: draft.folderId });
    if (folderId !== undefined) draft.set({ folderId });
  }

  return (
    <Column gap="xs">
      <GrowingInput
        variant="display"
        label={t('notes.title')}
        placeholder={t('notes.title')}
        value={draft.title}
        onChange={(text) => draft.set({ title: text.replace(/\n/g, ' ') })}
        maxLength={LONGEST_TITLE}
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onNext}
        paddingVertical={5}
        style={styles.title}
      />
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
        <TagChips value={draft.tagIds} onChange={(tagIds) => draft.set({ tagIds })} />
      </ChipRow>
      <ConflictNotice noteId={draft.id} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { marginHorizontal: space.xs, marginTop: space.xs } });
