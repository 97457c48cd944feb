import { ActionButton, Field, SheetFooter } from '../../../../components/index.js';
import { useCheckedForm, useSubmit } from '../../../../hooks/index.js';
import { typedAmount } from '../../../../utils/money/index.js';
import { useMoney } from '../../hooks/useMoney.js';
import { amountForm } from '../../model/index.js';
import { AmountField } from './AmountField.jsx';

/**
 * A sheet's content that asks for one amount. `onSave` gets it as `amount`, in minor units, with any
 * other `values`, whose inputs `children(form)` draws. `rules` are those of `formWithAmounts`.
 */
export function AmountQuestion({
  rules,
  startMinor,
  values,
  confirmLabel,
  onSave,
  savedMessage,
  onDone,
  children,
  ...field
}) {
  const money = useMoney(rules.currency);
  const form = useCheckedForm(amountForm(money.locale, rules), {
    amount: startMinor ? typedAmount(startMinor, money) : '',
    ...values,
  });
  const save = useSubmit(form, { onSave, savedMessage, onSaved: onDone });
  return (
    <>
      <Field
        form={form}
        name="amount"
        as={AmountField}
        currency={rules.currency}
        selectTextOnFocus
        onSubmitEditing={save}
        {...field}
      />
      {children?.(form)}
      <SheetFooter>
        <ActionButton label={confirmLabel} onPress={save} />
      </SheetFooter>
    </>
  );
}
