import isEqual from 'fast-deep-equal';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Field, FormPage, Segments, TextField } from '../../../../components/index.js';
import { RepeatField } from '../../../../components/repeats/index.js';
import { useCheckedForm, useNow, useVault } from '../../../../hooks/index.js';
import { differingFields } from '../../../../services/vault/transaction.js';
import { PlaceField } from '../../../places/index.js';
import { useReminderConsent } from '../../../reminders/index.js';
import { TagField } from '../../../tags/index.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useTimelyReminder } from '../../hooks/useTimelyReminder.js';
import { formValuesOf, itemFieldsOf, itemFormSchema, withScheduleChange } from '../../model/itemForm.js';
import { SCOPES } from '../../model/seriesEdits.js';
import { onlyTicks } from '../../model/steps.js';
import { addItem } from '../../services/itemDrafts.js';
import { ProjectField } from '../projects/ProjectField.jsx';
import { PriorityField } from './PriorityField.jsx';
import { ReminderField } from './ReminderField.jsx';
import { StepsField } from './StepsField.jsx';
import { EventTimes, TaskTimes } from './TimeFields.jsx';

const KINDS = { task: CircleCheck, event: Calendar };

/** `item` is an occurrence, or a draft with no id. */
export function ItemForm({ item }) {
  const { t } = useTranslation();
  const vault = useVault();
  const now = useNow();
  const actions = useItemActions();
  const askForReminders = useReminderConsent();
  const withTimelyReminder = useTimelyReminder();
  const form = useCheckedForm(itemFormSchema, formValuesOf(item));
  const values = useWatch({ control: form.control });
  const { errors, isDirty } = form.formState;
  const [hasNewRule, setHasNewRule] = useState(false);
  const isNew = !item.id;
  const isOnlyTicked = onlyTicks(differingFields(values, formValuesOf(item)), item);
  const Times = values.kind === 'event' ? EventTimes : TaskTimes;
  const errorOf = (name) => errors[name] && t(errors[name].message);
  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true });

  function changeSchedule(change) {
    for (const [name, value] of Object.entries(withScheduleChange(form.getValues(), change, now))) {
      if (!isEqual(value, form.getValues(name))) setValue(name, value);
    }
    form.trigger(['endDay', 'rrule']);
  }

  function changeRule(rrule) {
    if (rrule !== values.rrule) setHasNewRule(true);
    changeSchedule({ rrule });
  }

  async function create(draft) {
    const written = await addItem(vault, await withTimelyReminder(draft));
    // A reminder that came with the draft was not chosen in its field, which would have asked.
    if (item.reminderMin !== null && written.result.reminderMin !== null) askForReminders();
    return written;
  }

  async function save({ tagNames, placeName, ...checked }) {
    const fields = itemFieldsOf(checked);
    if (isNew) return create({ ...fields, tagNames, placeName });
    if (!isDirty) return null;
    // Ticks belong to one occurrence, which has no rule of its own to change.
    const scopes = isOnlyTicked ? ['this'] : SCOPES.filter((scope) => scope !== 'this' || !hasNewRule);
    return actions.edit(item, item.done ? fields : await withTimelyReminder(fields, item), scopes);
  }

  return (
    <FormPage
      title={t(isNew ? `planner.editor.new.${values.kind}` : `planner.kinds.${values.kind}`)}
      form={form}
      onSave={save}
      savedMessage={(isNew || isDirty) && t(`planner.editor.saved.${values.kind}`)}
      startsUnsaved={isNew && item.title !== ''}
      closingActions={isNew ? [] : closingActionsFor(item, { t, actions, steps: values.steps, isDirty, isOnlyTicked })}
    >
      <Field
        form={form}
        name="title"
        as={TextField}
        multiline
        variant="strong"
        label={t('planner.editor.title')}
        autoFocus={!item.title}
        returnKeyType="done"
        blurOnSubmit
        onSubmitEditing={Keyboard.dismiss}
      />
      <Field form={form} name="notes" as={TextField} multiline label={t('planner.editor.notes')} />
      <Field form={form} name="steps" as={StepsField} />
      {!item.done && (
        <Segments
          label={t('planner.editor.kind')}
          options={Object.entries(KINDS).map(([value, icon]) => ({ value, icon, label: t(`planner.kinds.${value}`) }))}
          value={values.kind}
          onChange={(kind) => changeSchedule({ kind })}
        />
      )}
      <Times values={values} error={errorOf('endDay')} onChange={changeSchedule} />
      {!item.done && (
        <>
          <RepeatField
            label={t('planner.editor.repeat')}
            value={values.rrule}
            start={values.day}
            error={errorOf('rrule')}
            onChange={changeRule}
          />
          <ReminderField values={values} onChange={changeSchedule} />
        </>
      )}
      <Field form={form} name="priority" as={PriorityField} />
      <Field form={form} name="projectId" as={ProjectField} />
      <Field
        form={form}
        name="tagIds"
        as={TagField}
        unsaved={values.tagNames}
        onChangeUnsaved={(names) => setValue('tagNames', names)}
      />
      <Field
        form={form}
        name="placeId"
        as={PlaceField}
        unsaved={values.placeName}
        onChange={() => setValue('placeName', null)}
      />
    </FormPage>
  );
}

/** Completing and duplicating act on what is saved, so they wait until the changes are. Ticks go along with completing. */
const closingActionsFor = (item, { t, actions, steps, isDirty, isOnlyTicked }) => [
  item.kind === 'task' && {
    label: t(item.done ? 'planner.editor.markOpen' : 'planner.editor.markDone'),
    icon: item.done ? Undo : CircleCheck,
    disabled: isDirty && !isOnlyTicked,
    onPress: () => actions.toggleDone(item, steps),
  },
  { label: t('common.duplicate'), icon: Copy, disabled: isDirty, onPress: () => actions.duplicate(item) },
  { label: t('common.delete'), icon: Trash, danger: true, onPress: () => actions.remove(item) },
];
