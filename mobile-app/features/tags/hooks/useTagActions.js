import Hash from 'lucide-react-native/icons/hash';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useVault } from '../../../hooks/index.js';
import { tagName } from '../model/index.js';
import { deleteTag, ensureTags, mergeTag, renameTag } from '../services/index.js';
import { useTags } from './useTags.js';

export function useTagActions() {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const tags = useTags();

  const askName = (title, tag, submit) =>
    dialogs.askText({
      title,
      label: t('common.name'),
      value: tag?.name,
      autoCapitalize: 'none',
      submit,
      validate(text) {
        if (!tagName(text)) return t('common.errors.required');
        const twin = tags.named(text);
        return twin && twin.id !== tag?.id && t('tags.taken', { name: twin.name });
      },
    });

  async function merge(tag) {
    const others = tags.all.filter(({ id }) => id !== tag.id);
    const intoId = await dialogs.choose({
      title: t('tags.mergeTitle', { name: tag.name }),
      options: others.map(({ id, name }) => ({ value: id, label: name, icon: Hash })),
    });
    if (intoId) act(() => mergeTag(vault, tag.id, intoId), t('tags.merged', { name: tags.get(intoId).name }));
  }

  const rename = (tag) => askName(t('common.rename'), tag, (name) => renameTag(vault, tag.id, name));

  async function remove(tag, onDeleted) {
    if ((await act(() => deleteTag(vault, tag.id), t('tags.deleted'))).ok) onDeleted();
  }

  return {
    create: () => askName(t('tags.new'), null, (name) => ensureTags(vault, [name])),
    showMenu: (tag, onDeleted) =>
      dialogs.menu({
        title: tag.name,
        actions: [
          { label: t('common.rename'), icon: Pencil, onPress: () => rename(tag) },
          tags.all.length > 1 && { label: t('tags.merge'), icon: Merge, onPress: () => merge(tag) },
          { label: t('common.delete'), icon: Trash, danger: true, onPress: () => remove(tag, onDeleted) },
        ],
      }),
  };
}
