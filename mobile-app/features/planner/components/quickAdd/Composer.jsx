import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionButton, Column, Row } from '../../../../components/index.js';
import { useDialogs, useScreens } from '../../../../hooks/index.js';
import { tagName } from '../../../tags/model/index.js';
import {
  withDismissed,
  withMark,
  withPicked,
  withTagRenamed,
  withText,
  withTitle,
} from '../../model/quickAdd/draft/draft.js';
import { itemDraftOf } from '../../model/quickAdd/draft/itemDraftOf.js';
import { withSuggestion } from '../../model/quickAdd/draft/suggestions.js';
import { DraftPreview } from './DraftPreview.jsx';
import { Examples } from './Examples.jsx';
import { FieldSheet } from './FieldSheet.jsx';
import { SentenceField } from './SentenceField.jsx';
import { Shortcuts } from './Shortcuts.jsx';
import { useDraft } from './useDraft.js';
import { useSaveDraft } from './useSaveDraft.js';

const MARKS = { tags: '#', place: '@' };

/** The content of the Quick Add sheet. Its ref tells whether it `hasText`. */
export function Composer({ ref, preset, onDone }) {
  const { t } = useTranslation();
  const { askText } = useDialogs();
  const screens = useScreens();
  const { draft, understood, suggestions, edit, setDraft } = useDraft(preset);
  const saveDraft = useSaveDraft(onDone);
  const input = useRef(null);
  const [picking, setPicking] = useState(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const hasText = draft.text.trim() !== '';
  useImperativeHandle(ref, () => ({ hasText }), [hasText]);

  const item = () => ({ ...itemDraftOf(understood), projectId: draft.assumed.projectId ?? null });

  function keepTyping(next) {
    setDraft(next);
    input.current.focus();
  }

  async function rename(field, value, apply) {
    const label = t(`quickAdd.fields.${field}`);
    const answer = await askText({ title: label, label, hideLabel: true, value, confirmLabel: t('common.done') });
    if (answer) apply(answer);
  }

  function editField({ field, name }) {
    if (field === 'title') return rename(field, understood.title, (title) => edit(withTitle, title));
    if (field === 'place') return rename(field, understood.place, (place) => edit(withPicked, field, place));
    if (field === 'tags') return rename(field, name, (text) => edit(withTagRenamed, name, tagName(text)));
    Keyboard.dismiss();
    return setPicking(field);
  }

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
      <Shortcuts
        understood={understood}
        suggestions={suggestions}
        onAdd={(field) => (MARKS[field] ? keepTyping(withMark(draft, MARKS[field])) : editField({ field }))}
        onAccept={(suggestion) => keepTyping(withSuggestion(draft, suggestion))}
      />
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
      <FieldSheet
        field={picking}
        understood={understood}
        onPick={(value) => edit(withPicked, picking, value)}
        onClose={() => setPicking(null)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8 },
  second: { flexGrow: 1 },
  main: { flexGrow: 5 },
});
