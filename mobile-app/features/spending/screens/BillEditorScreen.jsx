import Bell from 'lucide-react-native/icons/bell';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DayField,
  Field,
  FormPage,
  LoadedPage,
  PermissionPrompt,
  Segments,
  SelectField,
  SideBySide,
  TextField,
} from '../../../components/index.js';
import { RepeatField } from '../../../components/repeats/index.js';
import { useCheckedForm, useToday, useVault } from '../../../hooks/index.js';
import { typedAmount } from '../../../utils/money/index.js';
import { ruleMovedTo } from '../../../utils/repeats/index.js';
import { useReminderConsent } from '../../reminders/index.js';
import { AmountField } from '../components/amounts/AmountField.jsx';
import { CategoryField } from '../components/categories/CategoryField.jsx';
import { NoAccounts } from '../components/NoAccounts.jsx';
import { accountOption } from '../components/icons.js';
import { useDeletion } from '../hooks/useDeletion.js';
import { useMoney } from '../hooks/useMoney.js';
import { useEditorStart } from '../hooks/useEditorStart.js';
import { billForm, REMINDER_DAYS, sideOf } from '../model/index.js';
import { loadComingSeries, loadToEdit, saveBill } from '../services/index.js';

const MONTHLY = 'FREQ=MONTHLY';

async function loadBill(vault, id) {
  const bill = await loadToEdit(vault, 'bill', id);
  return bill ? { bill, series: await loadComingSeries(vault, bill) } : {};
}

/** Params: the `id` of a bill, or the `day` on which a new one is due. */
export function BillEditorScreen({ route: { params: { id, day } = {} } }) {
  const { t } = useTranslation();
  const today = useToday();
  const title = t(id ? 'spending.bills.edit' : 'spending.bills.new');
  const query = useEditorStart((vault) => loadBill(vault, id), { needsAccount: true });
  return (
    <LoadedPage title={title} query={query} missing={<NoAccounts />}>
      {(loaded) => <BillEditor title={title} series={{ nextDue: day ?? today, rrule: MONTHLY }} {...loaded} />}
    </LoadedPage>
  );
}

function BillEditor({ title, bill, series, catalogue }) {
  const { t } = useTranslation();
  const vault = useVault();
  const money = useMoney(bill?.currency);
  const form = useCheckedForm(billForm(money.locale, catalogue), {
    ...series,
    name: bill?.name ?? '',
    isIncome: bill?.isIncome ?? false,
    amountMinor: bill ? typedAmount(bill.amountMinor, money) : '',
    accountId: (catalogue.account(bill?.accountId) ?? catalogue.accounts[0]).id,
    categoryId: bill?.categoryId ?? null,
    reminderDays: bill?.reminderDays ?? null,
  });
  const { isIncome, accountId, nextDue, rrule } = useWatch({ control: form.control });
  const deletion = useDeletion(bill, () => vault.remove('bill', bill.id), t('spending.bills.deleted'));
  const accounts = catalogue.accounts.filter(({ id, closed }) => !closed || id === accountId);
  const sides = [
    { value: false, label: t('spending.bills.outgoing.name') },
    { value: true, label: t('spending.bills.incoming.name') },
  ];

  return (
    <FormPage
      title={title}
      form={form}
      onSave={(fields) => saveBill(vault, fields, bill)}
      savedMessage={t(`spending.bills.${sideOf({ isIncome })}.saved`)}
      closingActions={[deletion]}
    >
      {!bill && (
        <Field
          form={form}
          name="isIncome"
          as={Segments}
          label={t('spending.editor.kind')}
          options={sides}
          onChange={() => ['categoryId', 'reminderDays'].forEach((name) => form.setValue(name, null))}
        />
      )}
      <Field
        form={form}
        name="name"
        as={TextField}
        label={t('common.name')}
        placeholder={t(`spending.bills.${sideOf({ isIncome })}.example`)}
        autoFocus={!bill}
      />
      <Field
        form={form}
        name="amountMinor"
        as={AmountField}
        label={t('spending.editor.amount')}
        currency={catalogue.account(accountId).currency}
        withSteps
      />
      <SideBySide>
        <Field
          form={form}
          name="nextDue"
          as={DayField}
          label={t('spending.bills.nextDue')}
          onChange={(day) => rrule && form.setValue('rrule', ruleMovedTo(rrule, nextDue, day))}
        />
        <Field
          form={form}
          name="accountId"
          as={SelectField}
          label={t('spending.editor.account')}
          options={accounts.map(accountOption)}
        />
      </SideBySide>
      <Field form={form} name="rrule" as={RepeatField} label={t('spending.bills.repeat')} start={nextDue} />
      <Field form={form} name="categoryId" as={CategoryField} catalogue={catalogue} isIncome={isIncome} />
      {!isIncome && <Field form={form} name="reminderDays" as={BillReminderField} />}
    </FormPage>
  );
}

function BillReminderField({ value, onChange }) {
  const { t } = useTranslation();
  const askConsent = useReminderConsent();
  const options = [
    { value: null, label: t('common.none') },
    ...REMINDER_DAYS.map((count) => ({ value: count, label: t('spending.bills.remindBefore', { count }) })),
  ];
  function change(days) {
    onChange(days);
    if (days !== null) askConsent();
  }
  return (
    <>
      <SelectField label={t('spending.bills.reminder')} icon={Bell} options={options} value={value} onChange={change} />
      {value !== null && <PermissionPrompt name="notifications" />}
    </>
  );
}
