import { useTranslation } from 'react-i18next';

import { DayField, Field, FormPage, LoadedPage, TextField } from '../../../components/index.js';
import { useCheckedForm, useToday, useVault } from '../../../hooks/index.js';
import { typedAmount } from '../../../utils/money/index.js';
import { AmountField } from '../components/amounts/AmountField.jsx';
import { LookFields } from '../components/categories/LookFields.jsx';
import { useMoney } from '../hooks/useMoney.js';
import { useEditorStart } from '../hooks/useEditorStart.js';
import { goalForm } from '../model/index.js';
import { loadToEdit, saveEdit } from '../services/index.js';

export function GoalEditorScreen({ route: { params: { id } = {} } }) {
  const { t } = useTranslation();
  const title = t(id ? 'spending.goals.edit' : 'spending.goals.new');
  const query = useEditorStart(async (vault) => ({ goal: await loadToEdit(vault, 'goal', id) }));
  return (
    <LoadedPage title={title} query={query}>
      {(loaded) => <GoalEditor title={title} {...loaded} />}
    </LoadedPage>
  );
}

function GoalEditor({ title, goal, catalogue }) {
  const { t } = useTranslation();
  const vault = useVault();
  const money = useMoney(goal?.currency ?? catalogue.currency);
  const { currency } = money;
  const form = useCheckedForm(goalForm(money.locale, currency), {
    name: goal?.name ?? '',
    targetMinor: goal ? typedAmount(goal.targetMinor, money) : '',
    openingMinor: goal?.openingMinor ? typedAmount(goal.openingMinor, money) : '',
    deadline: goal?.deadline ?? null,
    icon: goal?.icon ?? 'target',
    hue: goal?.hue ?? 'teal',
  });

  return (
    <FormPage
      title={title}
      form={form}
      savedMessage={t('spending.goals.edited')}
      onSave={(fields) => saveEdit(vault, 'goal', goal, { ...fields, currency })}
    >
      <Field
        form={form}
        name="name"
        as={TextField}
        label={t('common.name')}
        placeholder={t('spending.goals.example')}
        autoFocus={!goal}
      />
      <Field
        form={form}
        name="targetMinor"
        as={AmountField}
        label={t('spending.goals.target')}
        currency={currency}
        withSteps
      />
      <Field
        form={form}
        name="openingMinor"
        as={AmountField}
        label={t('spending.goals.opening')}
        hint={t('spending.goals.openingHint')}
        currency={currency}
      />
      <Field
        form={form}
        name="deadline"
        as={DayField}
        label={t('spending.goals.deadline')}
        hint={t('spending.goals.deadlineHint')}
        optional
        min={useToday()}
      />
      <LookFields form={form} />
    </FormPage>
  );
}
