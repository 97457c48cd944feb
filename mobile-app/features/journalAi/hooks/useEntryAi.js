import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../hooks/index.js';
import { plainTextOf } from '../../../utils/richText/index.js';
import { useAi } from '../../ai/index.js';
import { INSTRUCTIONS, paragraphsOf } from '../model/index.js';

const ICONS = { question: MessageCircleMore, reflection: Lightbulb, entrySummary: TextQuote };

// A quote sets the model's words apart from the writer's, with a fresh line to go on from.
const quoted = (text) => ({
  type: 'doc',
  content: [{ type: 'blockquote', content: paragraphsOf(text) }, { type: 'paragraph' }],
});

/** AI for the entry in an editor. Call `openMenu`, or `askMore` where there is AI, and render `<AiReviewSheet ai={ai} />`. */
export function useEntryAi(editor) {
  const { t } = useTranslation();
  const show = useSnackbar();
  const ai = useAi();

  async function start(kind) {
    const text = plainTextOf(await editor.current.flush()).trim();
    if (!text) return show({ message: t('journalAi.writeFirst'), isError: true });
    return ai.review({
      title: t(`journalAi.actions.${kind}`),
      keepLabel: t('journalAi.addToEntry'),
      work: ({ ask }) => ask(INSTRUCTIONS[kind], text),
      async onKeep(answer) {
        editor.current.run('focus', 'end');
        await editor.current.insert(quoted(answer));
        // The answer to a question comes next. This waits for the sheet to close.
        editor.current?.focus();
      },
    });
  }

  const actions = Object.entries(ICONS).map(([kind, icon]) => ({
    icon,
    label: t(`journalAi.actions.${kind}`),
    onPress: () => start(kind),
  }));
  const askMore = ai.isAvailable && (() => start('question'));
  return { ai, askMore, openMenu: () => ai.menu({ title: t('journalAi.title'), actions }) };
}
