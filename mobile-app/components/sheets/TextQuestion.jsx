import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCheckedForm } from '../../hooks/useCheckedForm.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { ActionButton } from '../basics/ActionButton.jsx';
import { Field } from '../forms/Field.jsx';
import { TextField } from '../forms/TextField.jsx';

export function TextQuestion({
  value = '',
  confirmLabel,
  danger,
  optional,
  validate,
  submit,
  onAnswer,
  ...inputProps
}) {
  const { t } = useTranslation();
  // A password's spaces are part of it.
  const typed = inputProps.secureTextEntry ? z.string() : z.string().trim();
  const schema = z.object({
    text: typed.min(optional ? 0 : 1, 'common.errors.required').superRefine(async (text, context) => {
      const message = await validate?.(text);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });
  const form = useCheckedForm(schema, { text: value });
  const save = useSubmit(form, { onSave: ({ text }) => submit?.(text), onSaved: (_, { text }) => onAnswer(text) });
  return (
    <>
      <Field
        form={form}
        name="text"
        as={TextField}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
        {...inputProps}
      />
      <ActionButton variant={danger ? 'danger' : 'filled'} label={confirmLabel ?? t('common.save')} onPress={save} />
    </>
  );
}
