import Check from 'lucide-react-native/icons/check';
import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Chip, FoldedChips, Sheet, SheetFooter, TextField } from '../../../components/index.js';
import { useAction, useDiscardQuestion, useVault } from '../../../hooks/index.js';
import { toggled } from '../../../utils/collections.js';
import { foldText } from '../../../utils/foldText.js';
import { useTags } from '../hooks/useTags.js';
import { tagName } from '../model/index.js';
import { ensureTags } from '../services/index.js';

const FIRST_TAGS = 16;

/**
 * Picks tags and makes new ones. `value` is their ids. Any `unsaved` names, which a form will make
 * into tags when it is saved, show as chosen too, and `onChangeUnsaved` hears which are left.
 */
export function TagSheet({ open, onClose, ...props }) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const chooser = useRef(null);

  async function leave() {
    if (!chooser.current?.hasText || (await askToDiscard())) onClose();
  }

  return (
    <Sheet open={open} title={t('tags.title')} onClose={leave}>
      <TagChooser ref={chooser} onDone={onClose} {...props} />
    </Sheet>
  );
}

function TagChooser({ ref, value, unsaved = [], onChange, onChangeUnsaved, onDone }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const tags = useTags();
  const [text, setText] = useState('');
  const name = tagName(text);
  const chosenIds = tags.of(value).map(({ id }) => id);
  const matches = tags.all.filter((tag) => foldText(tag.name).includes(foldText(name)));
  useImperativeHandle(ref, () => ({ hasText: name !== '' }));

  async function addTyped() {
    if (!name) return true;
    const { ok, value: ids } = await act(() => ensureTags(vault, text.split(',')));
    if (ok) {
      onChange([...new Set([...value, ...ids])]);
      setText('');
    }
    return ok;
  }

  function toggle(id) {
    onChange(toggled(chosenIds, id));
    setText('');
  }

  function chipOf({ id, name: label }) {
    const selected = chosenIds.includes(id);
    return { id, label, selected, icon: selected ? Check : Hash, onPress: () => toggle(id) };
  }

  return (
    <>
      <TextField
        label={t('tags.findOrAdd')}
        icon={Hash}
        value={text}
        onChange={setText}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTyped}
      />
      <FoldedChips chips={matches.map(chipOf)} first={FIRST_TAGS}>
        {name !== '' && !tags.named(name) && <Chip icon={Plus} label={t('tags.add', { name })} onPress={addTyped} />}
        {unsaved.map((each) => (
          <Chip key={each} selected icon={Check} label={each} onPress={() => onChangeUnsaved(toggled(unsaved, each))} />
        ))}
      </FoldedChips>
      <SheetFooter>
        <ActionButton label={t('common.done')} onPress={async () => (await addTyped()) && onDone()} />
      </SheetFooter>
    </>
  );
}
