import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Subheading from 'lucide-react-native/icons/heading-2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Minus from 'lucide-react-native/icons/minus';
import SquareCode from 'lucide-react-native/icons/square-code';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../basics/IconButton.jsx';
import { useEditorQuestions } from './useEditorQuestions.js';

const ICONS = {
  taskList: ListTodo,
  bold: Bold,
  italic: Italic,
  heading: Heading,
  subheading: Subheading,
  bulletList: List,
  orderedList: ListOrdered,
  blockquote: TextQuote,
  link: Link,
  highlight: Highlighter,
  strike: Strikethrough,
  code: Code,
  codeBlock: SquareCode,
  divider: Minus,
};

/** `active` names the formats at the caret, as one string so that only a change renders these again. */
export const FormatButtons = memo(function FormatButtons({ bridge, active }) {
  const { t } = useTranslation();
  const { askForLink } = useEditorQuestions(bridge);

  function toggle(name) {
    bridge.run('format', name);
    bridge.focus();
  }

  return Object.entries(ICONS).map(([name, icon]) => (
    <IconButton
      key={name}
      variant="plain"
      icon={icon}
      label={t(`editor.formats.${name}`)}
      active={active.split(' ').includes(name)}
      onPress={name === 'link' ? askForLink : () => toggle(name)}
    />
  ));
});
