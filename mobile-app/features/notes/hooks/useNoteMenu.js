import History from 'lucide-react-native/icons/history';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';

import { useDialogs, useScreens } from '../../../hooks/index.js';
import { findNodes, plainTextOf, wordCount } from '../../../utils/richText/index.js';
import { withCurrentTitles } from '../model/index.js';
import { useNoteActions } from './useNoteActions.js';

const HEADINGS_FOR_CONTENTS = 3;

/** Gives the function that shows the open note's menu. */
export function useNoteMenu({ editor, draft, help, titleOf }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { choose, menu } = useDialogs();
  const actionsFor = useNoteActions();

  async function goToHeading(headings) {
    const options = headings
      .map((heading, value) => ({ value, label: plainTextOf(heading) }))
      .filter(({ label }) => label);
    const index = await choose({ title: t('notes.contents'), options });
    if (index !== undefined) editor.current.showHeading(index);
  }

  /** These read the note from the vault, so it must be there, whole. */
  const onceStored = ({ onPress, ...action }) => ({
    ...action,
    disabled: !draft.isStored(),
    onPress: async () => (await draft.pause()) && onPress(),
  });

  return async () => {
    const selection = editor.current.getSelection();
    await draft.flush();
    const doc = withCurrentTitles(editor.current.getDoc(), titleOf);
    const count = wordCount(doc);
    const headings = findNodes(doc, 'heading');
    const { share, duplicate, remove } = actionsFor(draft);
    await menu({
      title: draft.title || t('notes.untitled'),
      message: [t('notes.words', { count }), help.allowance].filter(Boolean).join(' · '),
      actions: [
        ...help.actionsFor(selection),
        { label: t('notes.find'), icon: TextSearch, onPress: () => editor.current.find() },
        headings.length >= HEADINGS_FOR_CONTENTS && {
          label: t('notes.contents'),
          icon: TableOfContents,
          onPress: () => goToHeading(headings),
        },
        onceStored({
          label: t('notes.history.title'),
          icon: History,
          onPress: () => screens.open('NoteHistory', { id: draft.id }),
        }),
        onceStored(share),
        onceStored(duplicate),
        onceStored({ ...remove, onPress: async () => (await remove.onPress()).ok && screens.close() }),
      ],
    });
  };
}
