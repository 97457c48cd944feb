import { useTranslation } from 'react-i18next';

import { useDialogs, useSnackbar, useVault } from '../../../hooks/index.js';
import { mapNodes } from '../../../utils/richText/index.js';
import { saveTemplate } from '../services/index.js';

const unticked = (node) => (node.type === 'taskItem' ? { ...node, attrs: { checked: false } } : node);

/** Gives `saveAsTemplate(body, suggestedName)`, which asks for the name. */
export function useSaveAsTemplate() {
  const { t } = useTranslation();
  const vault = useVault();
  const dialogs = useDialogs();
  const show = useSnackbar();
  return async function saveAsTemplate(body, suggestedName) {
    const savedName = await dialogs.askText({
      title: t('templates.saveEntry'),
      label: t('common.name'),
      value: suggestedName,
      submit: (name) => saveTemplate(vault, { name, body: mapNodes(body, unticked) }),
    });
    if (savedName) show({ message: t('templates.saved') });
  };
}
