import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCheckedForm } from '../../hooks/useCheckedForm.js';
import { useDiscardQuestion } from '../../hooks/useLeaveGuard.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { ActionButton } from '../basics/ActionButton.jsx';
import { Sheet } from '../sheets/Sheet.jsx';
import { SheetFooter } from '../sheets/SheetFooter.jsx';
import { Field } from './Field.jsx';
import { HueField } from './HueField.jsx';
import { TextField } from './TextField.jsx';

/**
 * Edits a `value` of `{ name, color }`, stores it with `onSave`, and gives the result to `onSaved`.
 * A name that `isTaken` is refused in the words of `takenKey`.
 */
export function NameAndHueSheet({ open, title, onClose, onSaved, ...props }) {
  const askToDiscard = useDiscardQuestion();
  const fields = useRef(null);

  async function leave() {
    if (!fields.current?.isDirty || (await askToDiscard())) onClose();
  }

  function finish(saved) {
    onClose();
    onSaved?.(saved);
  }

  return (
    <Sheet open={open} title={title} onClose={leave}>
      <Fields ref={fields} onSaved={finish} {...props} />
    </Sheet>
  );
}

function Fields({ ref, value, isTaken, takenKey, maxLength, onSave, onSaved }) {
  const { t } = useTranslation();
  const name = z.string().trim().min(1, 'common.errors.required');
  const schema = z.object({ name: name.refine((text) => !isTaken(text), takenKey), color: z.string() });
  const form = useCheckedForm(schema, { name: value.name, color: value.color });
  const { isDirty } = form.formState;
  useImperativeHandle(ref, () => ({ isDirty }));
  const save = useSubmit(form, { onSave, onSaved });
  return (
    <>
      <Field
        form={form}
        name="name"
        as={TextField}
        label={t('common.name')}
        maxLength={maxLength}
        autoFocus={!value.name}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Field form={form} name="color" as={HueField} label={t('common.colour')} />
      <SheetFooter>
        <ActionButton label={t('common.save')} onPress={save} />
      </SheetFooter>
    </>
  );
}
