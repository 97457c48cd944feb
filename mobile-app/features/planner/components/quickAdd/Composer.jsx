import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';
import { withDismissed, withMark, withPicked, withText } from '../../model/quickAdd/draft/draft.js';
import { itemDraftOf } from '../../model/quickAdd/draft/itemDraftOf.js';
import { withSuggestion } from '../../model/quickAdd/draft/suggestions.js';
import { DraftPreview } from './DraftPreview.jsx';
import { Examples } from './Examples.jsx';
import { FieldSheet } from './FieldSheet.jsx';
import { SentenceField } from './SentenceField.jsx';
import { Shortcuts, Suggestions } from './Shortcuts.jsx';
import { useDraft } from './useDraft.js';
import { useFieldChoices } from './useFieldChoices.js';
import { useFieldEditor } from './useFieldEditor.js';
import { useSaveDraft } from './useSaveDraft.js';

const MARKS = { tags: '#', place: '@' };

/** The content of the Quick Add sheet. Its ref tells whether it `hasText`, and can `save` and `editDetails`. */
export function Composer({ ref, preset, onDone }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { draft, understood, suggestions, edit, setDraft } = useDraft(preset);
  const saveDraft = useSaveDraft(onDone);
  const input = useRef(null);
  const choices = useFieldChoices(understood);
  const { editField, sheetProps } = useFieldEditor(understood, choices, edit);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const hasText = draft.text.trim() !== '';
  useImperativeHandle(ref, () => ({ hasText, save, editDetails }));

  const item = () => ({ ...itemDraftOf(understood), projectId: understood.projectId });

  function keepTyping(next) {
    setDraft(next);
    input.current.focus();
  }

  const addField = (field) => (MARKS[field] ? keepTyping(withMark(draft, MARKS[field])) : editField({ field }));

  function save() {
    if (understood.title) return saveDraft(item());
    setHasTriedSaving(true);
    return input.current.focus();
  }

  function editDetails() {
    onDone();
    screens.open('ItemEditor', { draft: item() });
  }

  return (
    <Column gap="sm">
      <SentenceField
        ref={input}
        text={draft.text}
        spans={understood.spans}
        error={hasTriedSaving && !understood.title ? t('quickAdd.needsTitle') : undefined}
        onChange={(text) => setDraft((last) => withText(last, text))}
        onSubmit={save}
      />
      {suggestions.length > 0 ? (
        <Suggestions
          suggestions={suggestions}
          onAccept={(suggestion) => keepTyping(withSuggestion(draft, suggestion))}
        />
      ) : (
        <Shortcuts understood={understood} choices={choices} onAdd={addField} />
      )}
      {hasText || Object.values(draft.assumed).some(Boolean) ? (
        <DraftPreview
          understood={understood}
          assumed={draft.assumed}
          choices={choices}
          onEdit={editField}
          onDismiss={(chip) => edit(withDismissed, chip)}
          onSwitch={(kind) => edit(withPicked, 'kind', kind)}
        />
      ) : (
        <Examples onTry={(text) => keepTyping(withText(draft, text))} />
      )}
      <FieldSheet understood={understood} {...sheetProps} />
    </Column>
  );
}
