import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../context/DialogsProvider.jsx';
import { Tappable } from '../basics/Tappable.jsx';
import { SwipeRow } from '../lists/SwipeRow.jsx';

const swiped = (action, tone) => ({ ...action, tone, onSwipe: action.onPress });

/**
 * A row whose long press shows its menu `actions` under a `title`. A swipe right does the first, and a swipe left
 * the last. During a selection it is a checkbox, and at other times `isSelected` is undefined. Other props are Tappable's.
 */
export function SelectableRow({ title, actions, isSelected, onSelect, onPress, ...props }) {
  const { t } = useTranslation();
  const { menu } = useDialogs();
  const isSelecting = isSelected !== undefined;
  const select = onSelect && { label: t('common.selection.begin'), icon: CircleCheck, onPress: onSelect };
  const presses = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: onSelect }
    : { onPress, onLongPress: () => menu({ title, actions: [select, ...actions] }) };
  return (
    <SwipeRow
      leading={!isSelecting && swiped(actions[0], 'brand')}
      trailing={!isSelecting && swiped(actions.at(-1), 'danger')}
    >
      <Tappable wide {...presses} {...props} />
    </SwipeRow>
  );
}
