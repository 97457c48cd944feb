import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Field, FormPage, Segments } from '../../../../components/index.js';
import { RepeatField } from '../../../../components/repeats/index.js';
import { PlaceField } from '../../../places/index.js';
import { TagField } from '../../../tags/index.js';
import { useItemActions } from '../../hooks/useItemActions.js';
import { useItemForm, useItemSaving, useItemTick } from '../../hooks/useItemForm.js';
import { ProjectField } from '../projects/ProjectField.jsx';
import { ItemCard } from './ItemCard.jsx';
import { PriorityField } from './PriorityField.jsx';
import { ReminderField } from './ReminderField.jsx';
import { EventTimes, TaskTimes } from './TimeFields.jsx';

const KINDS = { task: CircleCheck, event: Calendar };

/** `item` is an occurrence, or a draft with no id. */
export function ItemForm({ item }) {
  const { t } = useTranslation();
  const actions = useItemActions();
  const editing = useItemForm(item);
  const save = useItemSaving(item, editing, actions);
  const tick = useItemTick(item, editing, actions);
  const { form, values, hasNewRule, setValue } = editing;
  const { isDirty } = form.formState;
  const isNew = !item.id;
  const canTick = !isNew && !hasNewRule && item.kind === 'task' && values.kind === 'task';
  const closingActions = [
    // It copies what is saved, so it waits until the changes are.
    { label: t('common.duplicate'), icon: Copy, disabled: isDirty, onPress: () => actions.duplicate(item) },
    { label: t('common.delete'), icon: Trash, danger: true, onPress: () => actions.remove(item) },
  ];

  return (
    <FormPage
      title={t(isNew ? `planner.editor.new.${values.kind}` : `planner.kinds.${values.kind}`)}
      form={form}
      onSave={save}
      savedMessage={(isNew || isDirty) && t(`planner.editor.saved.${values.kind}`)}
      startsUnsaved={isNew && item.title !== ''}
      closingActions={isNew ? [] : closingActions}
    >
      <ItemCard form={form} item={item} kind={values.kind} onTick={canTick ? tick : undefined} />
      <WhenFields isDone={item.done} {...editing} />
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

function WhenFields({ form, values, isDone, changeSchedule }) {
  const { t } = useTranslation();
  const { errors } = form.formState;
  const errorOf = (name) => errors[name] && t(errors[name].message);
  const Times = values.kind === 'event' ? EventTimes : TaskTimes;
  const times = <Times values={values} error={errorOf('endDay')} onChange={changeSchedule} />;
  if (isDone) return times;
  return (
    <>
      <Segments
        label={t('planner.editor.kind')}
        options={Object.entries(KINDS).map(([value, icon]) => ({ value, icon, label: t(`planner.kinds.${value}`) }))}
        value={values.kind}
        onChange={(kind) => changeSchedule({ kind })}
      />
      {times}
      <RepeatField
        label={t('planner.editor.repeat')}
        value={values.rrule}
        start={values.day}
        error={errorOf('rrule')}
        onChange={(rrule) => changeSchedule({ rrule })}
      />
      <ReminderField values={values} onChange={changeSchedule} />
    </>
  );
}
