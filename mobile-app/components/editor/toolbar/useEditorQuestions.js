import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../context/DialogsProvider.jsx';
import { safeAddress } from '../../../utils/richText/index.js';
import { CODE_LANGUAGES, fullLanguage } from '../codeLanguages.js';

/** The edits that need an answer first. */
export function useEditorQuestions(bridge) {
  const { t } = useTranslation();
  const { askText, choose } = useDialogs();

  async function askForLink() {
    const typed = await askText({
      title: t('editor.formats.link'),
      label: t('editor.link.address'),
      value: bridge.getStatus().href ?? '',
      inputMode: 'url',
      autoCapitalize: 'none',
      autoCorrect: false,
      validate: (text) => !safeAddress(text) && t('editor.link.notAnAddress'),
    });
    if (typed) bridge.run('setLink', safeAddress(typed));
    bridge.focus();
  }

  async function askForLanguage() {
    const language = await choose({
      title: t('editor.code.language'),
      value: fullLanguage(bridge.getStatus().language) ?? '',
      options: Object.entries({ '': t('editor.code.automatic'), ...CODE_LANGUAGES }).map(([value, label]) => ({
        value,
        label,
      })),
    });
    if (language !== undefined) bridge.run('setLanguage', language);
    bridge.focus();
  }

  return { askForLink, askForLanguage };
}
