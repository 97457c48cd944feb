import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, Column, Row } from '../../../../components/index.js';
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
import { useFieldEditor } from './useFieldEditor.js';
import { useSaveDraft } from './useSaveDraft.js';

const MARKS = { tags: '#', place: '@' };

/** The content of the Quick Add sheet. Its ref tells whether it `hasText`. */
export function Composer({ ref, preset, onDone }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const { draft, understood, suggestions, edit, setDraft } = useDraft(preset);
  const saveDraft = useSaveDraft(onDone);
  const input = useRef(null);
  const { editField, sheetProps } = useFieldEditor(understood, edit);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const hasText = draft.text.trim() !== '';
  useImperativeHandle(ref, () => ({ hasText }), [hasText]);

  const item = () => ({ ...itemDraftOf(understood), projectId: draft.assumed.projectId ?? null });

  function keepTyping(next) {
    setDraft(next);
    input.current.focus();
  }

  const addField = (field) => (MARKS[field] ? keepTyping(withMark(draft, MARKS[field])) : editField({ field }));

  function save() {
    if (understood.title) return saveDraft(item(), understood);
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
        <Shortcuts understood={understood} onAdd={addField} />
      )}
      {hasText || Object.values(draft.assumed).some(Boolean) ? (
        <DraftPreview
          understood={understood}
          assumed={draft.assumed}
          onEdit={editField}
          onDismiss={(chip) => edit(withDismissed, chip)}
          onSwitch={(kind) => edit(withPicked, 'kind', kind)}
        />
      ) : (
        <Examples onTry={(text) => keepTyping(withText(draft, text))} />
      )}
      <Row wrap style={styles.buttons}>
        <ActionButton variant="soft" label={t('quickAdd.editDetails')} onPress={editDetails} style={styles.second} />
        <ActionButton label={t('common.save')} onPress={save} style={styles.main} />
      </Row>
      <FieldSheet understood={understood} {...sheetProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8 },
  second: { flexGrow: 1 },
  main: { flexGrow: 5 },
});
