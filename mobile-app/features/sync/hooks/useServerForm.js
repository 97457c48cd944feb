import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useCheckedForm, useErrorText, useSubmit } from '../../../hooks/index.js';

/**
 * A form that asks the server. `blame` names, for a refusal's reason, the field to show it under,
 * and `bind(name)` gives that `<Field>` its props. The form's own errors would be cleared by a blur.
 */
export function useServerForm(schema, values, { onSubmit, blame }) {
  const errorText = useErrorText();
  const form = useCheckedForm(schema, values);
  const { isSubmitting } = useFormState({ control: form.control });
  const [refusal, setRefusal] = useState(null);

  const submit = useSubmit(form, {
    onSave(checked) {
      setRefusal(null);
      return onSubmit(checked).catch((error) => (blame[error.reason] ? setRefusal(error) : Promise.reject(error)));
    },
  });

  const bind = (name) => ({
    form,
    name,
    onChange: () => setRefusal(null),
    ...(blame[refusal?.reason] === name && { error: errorText(refusal) }),
  });
  return { bind, submit, isSubmitting };
}
