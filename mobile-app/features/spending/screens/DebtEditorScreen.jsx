import Percent from 'lucide-react-native/icons/percent';
import { useTranslation } from 'react-i18next';

import { Field, FormPage, LoadedPage, TextField } from '../../../components/index.js';
import { useCheckedForm, useVault } from '../../../hooks/index.js';
import { decimalMarkOf, typedAmount } from '../../../utils/money/index.js';
import { AmountField } from '../components/amounts/AmountField.jsx';
import { useDeletion } from '../hooks/useDeletion.js';
import { useMoney } from '../hooks/useMoney.js';
import { useEditorStart } from '../hooks/useEditorStart.js';
import { debtForm } from '../model/index.js';
import { loadToEdit, saveEdit } from '../services/index.js';

export function DebtEditorScreen({ route: { params: { id } = {} } }) {
  const { t } = useTranslation();
  const title = t(id ? 'spending.debts.edit' : 'spending.debts.new');
  const query = useEditorStart(async (vault) => ({ debt: await loadToEdit(vault, 'debt', id) }));
  return (
    <LoadedPage title={title} query={query}>
      {(loaded) => <DebtEditor title={title} {...loaded} />}
    </LoadedPage>
  );
}

function DebtEditor({ title, debt, catalogue }) {
  const { t } = useTranslation();
  const vault = useVault();
  const money = useMoney(debt?.currency ?? catalogue.currency);
  const { currency, locale } = money;
  const form = useCheckedForm(debtForm(locale, currency), {
    name: debt?.name ?? '',
    balanceMinor: debt ? typedAmount(debt.balanceMinor, money) : '',
    aprPct: debt ? String(debt.aprPct).replace('.', decimalMarkOf(locale)) : '',
    minPaymentMinor: debt ? typedAmount(debt.minPaymentMinor, money) : '',
  });
  const deletion = useDeletion(debt, () => vault.remove('debt', debt.id), t('spending.debts.deleted'));

  return (
    <FormPage
      title={title}
      form={form}
      onSave={(fields) => saveEdit(vault, 'debt', debt, { ...fields, currency })}
      savedMessage={t('spending.debts.saved')}
      closingActions={[deletion]}
    >
      <Field
        form={form}
        name="name"
        as={TextField}
        label={t('common.name')}
        placeholder={t('spending.debts.example')}
        autoFocus={!debt}
      />
      <Field form={form} name="balanceMinor" as={AmountField} label={t('spending.debts.balance')} currency={currency} />
      <Field
        form={form}
        name="aprPct"
        as={TextField}
        label={t('spending.debts.rate')}
        hint={t('spending.debts.rateHint')}
        icon={Percent}
        inputMode="decimal"
      />
      <Field
        form={form}
        name="minPaymentMinor"
        as={AmountField}
        label={t('spending.debts.minimum')}
        currency={currency}
        withSteps
      />
    </FormPage>
  );
}
