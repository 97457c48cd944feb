import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { motion } from '../../constants/motion.js';

/** Binds an input to a form. Every input takes `label`, `value`, `onChange` and `error`. */
export function Field({ form, name, as: Input, onChange, ...props }) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const message = fieldState.error?.message;

  function change(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Input
      value={field.value}
      onChange={change}
      // A moment later, or the error would shift the control that is being tapped from under the finger.
      onBlur={() => setTimeout(field.onBlur, motion.closeMs)}
      error={message && i18n.exists(message) ? t(message) : message}
      {...props}
    />
  );
}
