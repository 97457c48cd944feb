import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useScreens, useVault } from '../../../hooks/index.js';
import { deleteTemplate, duplicateTemplate, orderTemplates, startEveryDayWith } from '../services/index.js';

/** Gives `openMenu(template)`, for one of `templates`. */
export function useTemplateMenu(templates) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const screens = useScreens();

  return function openMenu(template) {
    const { id, name } = template;
    const index = templates.findIndex((other) => other.id === id);
    const others = templates.filter((other) => other.id !== id);
    const moveTo = (to) => act(() => orderTemplates(vault, [...others.slice(0, to), template, ...others.slice(to)]));
    const duplicate = () =>
      act(
        () => duplicateTemplate(vault, templates, template, t('templates.copyName', { name })),
        t('templates.duplicated'),
      );
    const remove = () => act(() => deleteTemplate(vault, template), t('templates.deleted'));
    return dialogs.menu({
      title: name,
      actions: [
        {
          label: t('templates.write'),
          icon: SquarePen,
          onPress: () => screens.open('EntryEditor', { templateId: id }),
        },
        { label: t('common.edit'), icon: Pencil, onPress: () => screens.open('TemplateEditor', { id }) },
        { label: t('common.duplicate'), icon: Copy, onPress: duplicate },
        {
          label: t('templates.weekdays.every'),
          icon: CalendarCheck,
          onPress: () => act(() => startEveryDayWith(vault, id), t('templates.weekdays.everySet', { name })),
        },
        index > 0 && { label: t('templates.moveUp'), icon: ArrowUp, onPress: () => moveTo(index - 1) },
        index < others.length && { label: t('templates.moveDown'), icon: ArrowDown, onPress: () => moveTo(index + 1) },
        { label: t('common.delete'), icon: Trash, danger: true, onPress: remove },
      ],
    });
  };
}
