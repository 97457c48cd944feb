import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionButton, Field, HueField, Sheet, TextField } from '../../../../components/index.js';
import { useCheckedForm, useSubmit, useVault } from '../../../../hooks/index.js';
import { LONGEST_TITLE } from '../../model/index.js';
import { saveFolder } from '../../services/index.js';

/** Names and colours `folder`, which is new if it has no id. It is closed while that is null. */
export function FolderSheet({ folder, folders, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet open={folder !== null} title={t(folder?.id ? 'notes.folders.edit' : 'notes.folders.new')} onClose={onClose}>
      <FolderFields folder={folder} folders={folders} onSaved={onClose} />
    </Sheet>
  );
}

function FolderFields({ folder, folders, onSaved }) {
  const { t } = useTranslation();
  const vault = useVault();
  const isFree = (name) => [undefined, folder.id].includes(folders.named(folder.parentId, name)?.id);
  const schema = z.object({
    name: z.string().trim().min(1, 'common.errors.required').refine(isFree, 'notes.folders.taken'),
    color: z.string(),
  });
  const form = useCheckedForm(schema, { name: folder.name, color: folder.color });
  const save = useSubmit(form, { onSave: (values) => saveFolder(vault, { ...folder, ...values }), onSaved });
  return (
    <>
      <Field
        form={form}
        name="name"
        as={TextField}
        label={t('common.name')}
        maxLength={LONGEST_TITLE}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Field form={form} name="color" as={HueField} label={t('common.colour')} />
      <ActionButton label={t('common.save')} onPress={save} />
    </>
  );
}
