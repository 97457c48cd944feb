import { useFormState } from 'react-hook-form';

import { useCheckedForm, useSubmit } from '../../../hooks/index.js';

/** A form that asks the server. `blame` names, for a refusal's reason, the field to show it under. */
export function useServerForm(schema, values, { onSubmit, blame }) {
  const form = useCheckedForm(schema, values);
  const { isSubmitting } = useFormState({ control: form.control });
  const submit = useSubmit(form, {
    onSave: (checked) =>
      onSubmit(checked).catch((error) => {
        if (!blame[error.reason]) throw error;
        form.setError(blame[error.reason], { message: error.messageKey });
      }),
  });
  return { form, submit, isSubmitting };
}
