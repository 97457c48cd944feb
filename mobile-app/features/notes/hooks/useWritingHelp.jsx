import isEqual from 'fast-deep-equal';
import Languages from 'lucide-react-native/icons/languages';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs } from '../../../hooks/index.js';
import { sortByName } from '../../../utils/collections.js';
import { AiReviewSheet, useAi } from '../../ai/index.js';
import { Suggestion } from '../components/editor/Suggestion.jsx';
import { LANGUAGES, prepareWritingHelp, TONES } from '../services/index.js';

const ICONS = { proofread: SpellCheck, rewrite: WandSparkles, translate: Languages };

/** `actionsFor(selection)` gives the menu's Proofread, Rewrite and Translate. Their results show in `sheet`. */
export function useWritingHelp(editor, titleOf) {
  const { t } = useTranslation();
  const ai = useAi();
  const act = useAction();
  const { choose } = useDialogs();

  const questions = {
    rewrite: () => ({
      title: t('notes.help.whichTone'),
      options: Object.keys(TONES).map((value) => ({ value, label: t(`notes.help.tones.${value}`) })),
    }),
    translate: () => ({
      title: t('notes.help.whichLanguage'),
      options: sortByName(
        Object.keys(LANGUAGES).map((value) => ({ value, label: t(`notes.help.languages.${value}`) })),
        ({ label }) => label,
      ),
    }),
  };

  async function start(task, title, selection) {
    const option = questions[task] && ai.left > 0 ? await choose(questions[task]()) : null;
    if (option === undefined) return;
    const original = editor.current.getDoc();
    const { ok, value: work } = await act(() => prepareWritingHelp({ task, option }, original, selection));
    if (!ok) return;
    await ai.review({
      title,
      work,
      keepLabel: t('notes.help.accept'),
      render: (result) => <Suggestion original={original} titleOf={titleOf} {...result} />,
      canKeep: ({ doc }) => !isEqual(doc, original),
      onKeep: ({ doc }) => editor.current.run('replaceAll', doc),
    });
  }

  const actionsFor = (selection) =>
    Object.entries(ICONS).map(([task, icon]) => {
      const label = t(selection.length > 0 ? `notes.help.selection.${task}` : `notes.help.whole.${task}`);
      const action = { label, icon, onPress: () => start(task, label, selection) };
      return ai.isAvailable ? action : ai.offer(action);
    });

  return { actionsFor, allowance: ai.isAvailable && ai.left < Infinity && ai.words, sheet: <AiReviewSheet ai={ai} /> };
}
