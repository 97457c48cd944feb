import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField, Field, FormPage, LoadedPage, Segments, SwitchRow, TextField } from '../../../components/index.js';
import { useCheckedForm, useDevice, useToday, useVault } from '../../../hooks/index.js';
import { LargeAmountField } from '../components/amounts/LargeAmountField.jsx';
import { SettlesSwitch } from '../components/bills/SettlesSwitch.jsx';
import { AccountFields } from '../components/editor/AccountFields.jsx';
import { EditorNotice } from '../components/editor/EditorNotice.jsx';
import { MerchantFields } from '../components/editor/MerchantFields.jsx';
import { ReceiptCard, ScanButtons } from '../components/editor/ReceiptCard.jsx';
import { NoAccounts } from '../components/NoAccounts.jsx';
import { useBillMatch } from '../hooks/useBillMatch.js';
import { useDeletion } from '../hooks/useDeletion.js';
import { useFellows } from '../hooks/useFellows.js';
import { useMerchantMemory } from '../hooks/useMerchantMemory.js';
import { useMoney } from '../hooks/useMoney.js';
import { useReceiptScan } from '../hooks/useReceiptScan.js';
import { useEditorStart } from '../hooks/useEditorStart.js';
import { hasMerchant, isConfirmed, transactionFields, transactionForm, transactionValues } from '../model/index.js';
import { deleteTransaction, loadToEdit, saveTransaction } from '../services/index.js';

const CHOSEN_KINDS = ['spend', 'income', 'refund', 'transfer'];

async function loadStart(vault, { id, draft = {} }) {
  const stored = await loadToEdit(vault, 'transaction', id);
  const bill = stored?.billId ? await vault.get('bill', stored.billId) : null;
  return { start: stored ?? draft, draft, bill };
}

/** Params: the `id` of a stored transaction, if any, and a `draft` of fields to fill in. */
export function TransactionEditorScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const title = t(params.id ? 'spending.editor.edit' : 'spending.editor.titles.spend');
  const query = useEditorStart((vault) => loadStart(vault, params), { needsAccount: true });
  return (
    <LoadedPage title={title} query={query} missing={<NoAccounts />}>
      {(loaded) => <TransactionEditor {...loaded} />}
    </LoadedPage>
  );
}

function TransactionEditor({ start, draft, bill, catalogue }) {
  const { t } = useTranslation();
  const vault = useVault();
  const today = useToday();
  const { clock, locale } = useDevice();
  const form = useCheckedForm(
    transactionForm(locale.tag, catalogue),
    transactionValues({ ...start, ...draft }, { catalogue, locale: locale.tag, today }),
  );
  const values = useWatch({ control: form.control });
  const { currency } = catalogue.account(values.accountId);
  const memory = useMerchantMemory(form, { catalogue, isNew: !start.id });
  const scan = useReceiptScan(form, { currency, isNew: !start.id, onMerchant: memory.pick });
  const money = useMoney(currency);
  const match = useBillMatch(values, { currency, isLinked: Boolean(bill) });

  const fellows = useFellows(start, values, catalogue);

  function save(checked) {
    const fields = { ...transactionFields(checked, { catalogue, start }), ...match.fields };
    return saveTransaction(vault, fields, {
      start,
      receipt: checked.receipt,
      fellowIds: fellows.ids,
      now: clock.now(),
    });
  }
  const deletion = useDeletion(
    isConfirmed(start),
    () => deleteTransaction(vault, start.id),
    t('spending.transactions.deleted'),
  );
  const kinds = CHOSEN_KINDS.filter((kind) => kind !== 'transfer' || catalogue.accounts.length > 1);
  const isKindFixed = values.kind === 'correction' || start.goalId || bill;

  return (
    <FormPage
      title={start.id ? t(`spending.kinds.${values.kind}`) : t(`spending.editor.titles.${values.kind}`)}
      form={form}
      onSave={save}
      saveLabel={start.status === 'review' ? t('spending.review.accept') : undefined}
      savedMessage={t('spending.editor.saved')}
      closingActions={[deletion]}
    >
      {!isKindFixed && (
        <Field
          form={form}
          name="kind"
          as={Segments}
          label={t('spending.editor.kind')}
          options={kinds.map((value) => ({ value, label: t(`spending.kinds.${value}`) }))}
          onChange={memory.refit}
        />
      )}
      <EditorNotice start={start} bill={bill} currency={currency} />
      <Field
        form={form}
        name="amount"
        as={LargeAmountField}
        label={t('spending.editor.amount')}
        currency={currency}
        autoFocus={!start.id}
        shortcuts={memory.amountShortcuts(money)}
        button={hasMerchant(values) && !values.receipt && <ScanButtons scan={scan} />}
      />
      {match.due && <SettlesSwitch due={match.due} value={match.isOn} onChange={match.setIsOn} />}
      <ReceiptCard scan={scan} receipt={values.receipt} />
      {hasMerchant(values) && (
        <MerchantFields form={form} memory={memory} catalogue={catalogue} isIncome={values.kind === 'income'} />
      )}
      {fellows.count > 0 && (
        <SwitchRow
          bare
          label={t('spending.editor.fellows', { count: fellows.count })}
          detail={t('spending.editor.fellowsDetail')}
          value={fellows.isOn}
          onChange={fellows.setIsOn}
        />
      )}
      <AccountFields form={form} values={values} catalogue={catalogue} onlyIn={isKindFixed ? currency : null}>
        <Field
          form={form}
          name="date"
          as={DayField}
          label={t('spending.editor.date')}
          placeholder={t('spending.editor.pickDate')}
          looks="back"
          max={bill ? today : undefined}
        />
      </AccountFields>
      <Field form={form} name="notes" as={TextField} label={t('spending.editor.notes')} multiline />
    </FormPage>
  );
}
