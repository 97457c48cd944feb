import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCheckedForm, useDevice, useNow, useScreens, useSubmit, useVault } from '../../../hooks/index.js';
import { differingFields } from '../../../services/vault/transaction.js';
import { useReminderConsent } from '../../reminders/index.js';
import { formValuesOf, itemFieldsOf, itemFormSchema, withScheduleChange } from '../model/itemForm.js';
import { SCOPES } from '../model/seriesEdits.js';
import { onlyTicks } from '../model/steps.js';
import { addItem } from '../services/itemDrafts.js';
import { useTimelyReminder } from './useTimelyReminder.js';

/** The editor's form, with the changes that reach across its fields. `item` is an occurrence, or a draft with no id. */
export function useItemForm(item) {
  const now = useNow();
  const form = useCheckedForm(itemFormSchema, formValuesOf(item));
  const values = useWatch({ control: form.control });
  // A rule also follows its day to another, which makes it no new rule.
  const [hasNewRule, setHasNewRule] = useState(false);
  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true });

  function changeSchedule(change) {
    if ('rrule' in change && change.rrule !== values.rrule) setHasNewRule(true);
    for (const [name, value] of Object.entries(withScheduleChange(form.getValues(), change, now))) {
      if (!isEqual(value, form.getValues(name))) setValue(name, value);
    }
    form.trigger(['endDay', 'rrule']);
  }

  return { form, values, hasNewRule, setValue, changeSchedule };
}

/** Gives the editor's `save(values)`. */
export function useItemSaving(item, { form, hasNewRule }, actions) {
  const vault = useVault();
  const askForReminders = useReminderConsent();
  const withTimelyReminder = useTimelyReminder();
  const { isDirty } = form.formState;

  async function create({ tagNames, placeName, ...values }) {
    const written = await addItem(vault, await withTimelyReminder({ ...itemFieldsOf(values), tagNames, placeName }));
    // A reminder that came with the draft was not chosen in its field, which would have asked.
    if (item.reminderMin !== null && written.result.reminderMin !== null) askForReminders();
    return written;
  }

  async function edit(values) {
    const fields = item.done ? itemFieldsOf(values) : await withTimelyReminder(itemFieldsOf(values), item);
    // Ticks belong to one occurrence, which has no rule of its own to change.
    if (onlyTicks(differingFields(fields, item), item)) return actions.edit(item, fields, ['this']);
    return actions.edit(
      item,
      fields,
      SCOPES.filter((scope) => scope !== 'this' || !hasNewRule),
    );
  }

  return item.id ? (values) => isDirty && edit(values) : create;
}

/** Gives `toggle()`, which completes or reopens the task along with what was changed in it, and then goes back. */
export function useItemTick(item, { form }, actions) {
  const screens = useScreens();
  const { haptics } = useDevice();
  const [isTicked, setIsTicked] = useState(false);
  const { isDirty } = form.formState;

  // The page lets go only once its form has no changes left.
  useEffect(() => {
    if (isTicked && !isDirty) screens.close();
  }, [isTicked, isDirty, screens]);

  const toggle = useSubmit(form, {
    onSave: (values) => actions.toggleDone(item, differingFields(itemFieldsOf(values), item)),
    onSaved({ ok }) {
      if (!ok) return;
      if (!item.done) haptics.success();
      form.reset(form.getValues());
      setIsTicked(true);
    },
  });
  return () => !isTicked && toggle();
}
