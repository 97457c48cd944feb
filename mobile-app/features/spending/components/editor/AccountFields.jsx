import { useTranslation } from 'react-i18next';

import { Field, SelectField, SideBySide } from '../../../../components/index.js';
import { arrivalCurrency, isBetweenAccounts } from '../../model/index.js';
import { AmountField } from '../amounts/AmountField.jsx';
import { accountOption } from '../icons.js';

/** The account, or a transfer's two, beside the date that `children` holds. `onlyIn` limits them to a currency. */
export function AccountFields({ form, values, catalogue, onlyIn, children }) {
  const { t } = useTranslation();
  const isOffered = ({ id, closed, currency }) =>
    id === values.accountId || id === values.toAccountId || (!closed && (!onlyIn || currency === onlyIn));
  const options = catalogue.accounts.filter(isOffered).map(accountOption);
  const select = (name, label) => (
    <Field
      form={form}
      name={name}
      as={SelectField}
      label={label}
      options={options}
      placeholder={t('spending.editor.choose')}
    />
  );
  const arrivesIn = arrivalCurrency(values, catalogue);

  if (!isBetweenAccounts(values)) {
    return (
      <SideBySide>
        {children}
        {select('accountId', t('spending.editor.account'))}
      </SideBySide>
    );
  }
  return (
    <>
      <SideBySide>
        {select('accountId', t('spending.editor.fromAccount'))}
        {select('toAccountId', t('spending.editor.toAccount'))}
      </SideBySide>
      {arrivesIn && (
        <Field
          form={form}
          name="received"
          as={AmountField}
          label={t('spending.editor.received')}
          currency={arrivesIn}
        />
      )}
      {children}
    </>
  );
}
