import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDialogs } from '../../../../hooks/index.js';
import { tagName } from '../../../tags/model/index.js';
import { withPicked, withTagRenamed, withTitle } from '../../model/quickAdd/draft/draft.js';

/** `editField(chip)` asks for a field's new value: in a dialog, or in the FieldSheet that gets `sheetProps`. */
export function useFieldEditor(understood, choices, edit) {
  const { t } = useTranslation();
  const { askText, choose } = useDialogs();
  const [picking, setPicking] = useState(null);

  async function askWords(field, value, apply) {
    const label = t(`quickAdd.fields.${field}`);
    const answer = await askText({ title: label, label, hideLabel: true, value, confirmLabel: t('common.done') });
    if (answer) apply(answer);
  }

  async function askChoice(field) {
    const { options } = choices[field];
    const answer = await choose({ title: t(`quickAdd.fields.${field}`), options, value: understood[field] });
    if (answer !== undefined) edit(withPicked, field, answer);
  }

  function editField({ field, name }) {
    if (field === 'title') return askWords(field, understood.title, (title) => edit(withTitle, title));
    if (field === 'place') return askWords(field, understood.place, (place) => edit(withPicked, field, place));
    if (field === 'tags') return askWords(field, name, (text) => edit(withTagRenamed, name, tagName(text) || name));
    Keyboard.dismiss();
    return choices[field] ? askChoice(field) : setPicking(field);
  }

  const sheetProps = {
    field: picking,
    onPick: (value) => edit(withPicked, picking, value),
    onClose: () => setPicking(null),
  };
  return { editField, sheetProps };
}
