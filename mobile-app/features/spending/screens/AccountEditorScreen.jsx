import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, FormPage, LoadedPage, PickerField, Segments, SwitchRow, TextField } from '../../../components/index.js';
import { useCheckedForm, useToday, useVault } from '../../../hooks/index.js';
import { typedAmount } from '../../../utils/money/index.js';
import { LargeAmountField } from '../components/amounts/LargeAmountField.jsx';
import { useCurrencyChoice } from '../hooks/useCurrencyChoice.js';
import { useDeletion } from '../hooks/useDeletion.js';
import { useMoney } from '../hooks/useMoney.js';
import { useEditorStart } from '../hooks/useEditorStart.js';
import { ACCOUNT_KINDS, accountForm, signedBalance } from '../model/index.js';
import { addAccount, deleteAccount, isAccountInUse, loadToEdit, saveEdit } from '../services/index.js';

const loadAccount = async (vault, id) =>
  id ? { account: await loadToEdit(vault, 'account', id), isInUse: await isAccountInUse(vault, id) } : {};

export function AccountEditorScreen({ route: { params: { id } = {} } }) {
  const { t } = useTranslation();
  const title = t(id ? 'spending.accounts.edit' : 'spending.accounts.new');
  const query = useEditorStart((vault) => loadAccount(vault, id));
  return (
    <LoadedPage title={title} query={query}>
      {(loaded) => <AccountEditor title={title} {...loaded} />}
    </LoadedPage>
  );
}

function AccountEditor({ title, account, isInUse, catalogue }) {
  const { t } = useTranslation();
  const vault = useVault();
  const today = useToday();
  const money = useMoney(account?.currency ?? catalogue.currency);
  const form = useCheckedForm(accountForm(money.locale), {
    name: account?.name ?? (catalogue.accounts.length === 0 ? t('spending.accounts.firstName') : ''),
    kind: account?.kind ?? 'bank',
    currency: money.currency,
    amount: account ? typedAmount(Math.abs(account.openingMinor), money) : '',
    isOwed: account?.openingMinor < 0,
    isSetAside: Boolean(account?.isSetAside),
    closed: Boolean(account?.closed),
  });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const deletion = useDeletion(
    !isInUse && account,
    () => deleteAccount(vault, account.id),
    t('spending.accounts.deleted'),
  );

  function suit(kind) {
    form.setValue('isOwed', kind === 'card');
    form.setValue('isSetAside', kind === 'savings' && catalogue.accounts.length > 0);
  }

  // It offers no Undo, since the next screen may already be using the account.
  async function save({ amount, isOwed, ...values }) {
    const fields = { ...values, openingMinor: signedBalance({ amount, isOwed }) };
    await (account
      ? saveEdit(vault, 'account', account, fields)
      : addAccount(vault, { ...fields, openedOn: today }, t));
  }

  return (
    <FormPage
      title={title}
      form={form}
      onSave={save}
      savedMessage={t('spending.accounts.saved')}
      closingActions={[deletion]}
    >
      <Field
        form={form}
        name="kind"
        as={Segments}
        label={t('spending.editor.kind')}
        options={ACCOUNT_KINDS.map((value) => ({ value, label: t(`spending.accounts.kinds.${value}`) }))}
        onChange={(kind) => !account && suit(kind)}
      />
      <Field
        form={form}
        name="amount"
        as={LargeAmountField}
        label={t(account ? 'spending.accounts.opening' : 'spending.accounts.balanceNow')}
        currency={currency}
        autoFocus={!account}
      />
      <Field
        form={form}
        name="isOwed"
        as={SwitchRow}
        bare
        label={t('spending.accounts.owed')}
        detail={t('spending.accounts.owedDetail')}
      />
      <Field form={form} name="name" as={TextField} label={t('common.name')} />
      {!isInUse && <Field form={form} name="currency" as={CurrencyField} label={t('spending.accounts.currency')} />}
      <Field
        form={form}
        name="isSetAside"
        as={SwitchRow}
        bare
        label={t('spending.accounts.setAside')}
        detail={t('spending.accounts.setAsideDetail')}
      />
      {account && (
        <Field
          form={form}
          name="closed"
          as={SwitchRow}
          bare
          label={t('spending.accounts.closed')}
          detail={t('spending.accounts.closedDetail')}
        />
      )}
    </FormPage>
  );
}

function CurrencyField({ label, value, onChange }) {
  const ask = useCurrencyChoice();
  const text = `${value} · ${useMoney(value).name()}`;
  return <PickerField label={label} text={text} onPress={async () => onChange((await ask(label, value)) ?? value)} />;
}
