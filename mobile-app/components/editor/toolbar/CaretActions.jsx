import { openURL } from 'expo-linking';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Braces from 'lucide-react-native/icons/braces';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Outdent from 'lucide-react-native/icons/list-indent-decrease';
import Indent from 'lucide-react-native/icons/list-indent-increase';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Minus from 'lucide-react-native/icons/minus';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction.js';
import { AppError } from '../../../utils/errors.js';
import { safeAddress } from '../../../utils/richText/index.js';
import { Chip, ChipRow } from '../../basics/Chip.jsx';
import { languageLabel } from '../codeLanguages.js';
import { useEditorQuestions } from './useEditorQuestions.js';

const LIST_STEPS = [
  ['indent', Indent],
  ['outdent', Outdent],
  ['moveUp', ArrowUp, 'editor.up'],
  ['moveDown', ArrowDown, 'editor.down'],
];

// For each place, its steps: the command, its icon, and a shorter label where the icon says the rest.
const STEPS = {
  link: [['unlink', Unlink]],
  code: [
    ['indentCode', Indent],
    ['leaveCode', CornerDownLeft],
  ],
  list: LIST_STEPS,
  checklist: [...LIST_STEPS, ['tickedLast', ArrowDownToLine], ['untickAll', ListRestart]],
  table: [
    ['addRow', Plus, 'editor.row'],
    ['addColumn', Plus, 'editor.column'],
    ['removeRow', Minus, 'editor.row'],
    ['removeColumn', Minus, 'editor.column'],
    ['nextCell', ArrowRightToLine],
    ['addRowAbove', Plus],
    ['addColumnBefore', Plus],
    ['headerRow', PanelTop],
    ['removeTable', Trash],
  ],
};

async function openAddress(href) {
  try {
    await openURL(safeAddress(href));
  } catch (cause) {
    throw new AppError('editor.link.notOpened', {}, { cause });
  }
}

/** What can be done to the link, code, list or table that holds the caret. */
export function CaretActions({ bridge, status: { place, possible, href, language } }) {
  const { t } = useTranslation();
  const act = useAction();
  const { askForLink, askForLanguage } = useEditorQuestions(bridge);
  if (!place) return null;
  const languageName = language ? languageLabel(language) : t('editor.code.automatic');

  function take(step) {
    bridge.run('step', step);
    bridge.focus();
  }

  return (
    <ChipRow key={place} scroll>
      {place === 'link' && (
        <>
          <Chip icon={ExternalLink} label={t('editor.link.open')} onPress={() => act(() => openAddress(href))} />
          <Chip icon={Pencil} label={t('editor.link.edit')} onPress={askForLink} />
        </>
      )}
      {place === 'code' && (
        <Chip
          icon={Braces}
          label={languageName}
          spokenLabel={t('common.labelledValue', { label: t('editor.code.language'), value: languageName })}
          onPress={askForLanguage}
        />
      )}
      {STEPS[place].map(([step, icon, shortKey]) => (
        <Chip
          key={step}
          icon={icon}
          label={t(shortKey ?? `editor.steps.${step}`)}
          spokenLabel={t(`editor.steps.${step}`)}
          disabled={['list', 'checklist'].includes(place) && !possible.includes(step)}
          onPress={() => take(step)}
        />
      ))}
    </ChipRow>
  );
}
