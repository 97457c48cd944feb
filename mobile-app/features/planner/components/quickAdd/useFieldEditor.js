import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDialogs, useLook } from '../../../../hooks/index.js';
import { tagName } from '../../../tags/model/index.js';
import { PRIORITIES } from '../../model/itemTypes.js';
import { withPicked, withTagRenamed, withTitle } from '../../model/quickAdd/draft/draft.js';
import { PRIORITY_TONES } from '../PriorityMark.jsx';
import { FIELD_LOOKS } from './fieldLooks.js';

/** `editField(chip)` asks for a field's new value: in a dialog, or in the FieldSheet that gets `sheetProps`. */
export function useFieldEditor(understood, edit) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { askText, choose } = useDialogs();
  const [picking, setPicking] = useState(null);

  async function askWords(field, value, apply) {
    const label = t(`quickAdd.fields.${field}`);
    const answer = await askText({ title: label, label, hideLabel: true, value, confirmLabel: t('common.done') });
    if (answer) apply(answer);
  }

  async function askPriority() {
    const options = [...PRIORITIES, 0].map((value) => ({
      value,
      label: t(`planner.priorities.${value}`),
      icon: FIELD_LOOKS.priority.icon,
      color: colors[PRIORITY_TONES[value] ?? 'faint'],
    }));
    const answer = await choose({ title: t('quickAdd.fields.priority'), options, value: understood.priority });
    if (answer !== undefined) edit(withPicked, 'priority', answer);
  }

  function editField({ field, name }) {
    if (field === 'title') return askWords(field, understood.title, (title) => edit(withTitle, title));
    if (field === 'place') return askWords(field, understood.place, (place) => edit(withPicked, field, place));
    if (field === 'tags') return askWords(field, name, (text) => edit(withTagRenamed, name, tagName(text) || name));
    Keyboard.dismiss();
    return field === 'priority' ? askPriority() : setPicking(field);
  }

  const sheetProps = {
    field: picking,
    onPick: (value) => edit(withPicked, picking, value),
    onClose: () => setPicking(null),
  };
  return { editField, sheetProps };
}
