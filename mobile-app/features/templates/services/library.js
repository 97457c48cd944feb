import { defineSetting, readSetting, writeSetting } from '../../../services/settings/index.js';
import { range, sortBy, sortByName } from '../../../utils/collections.js';
import { weekdayOf } from '../../../utils/dates/index.js';
import { builtInIds, builtInTemplates } from '../model/index.js';

const orderSetting = defineSetting('templateOrder', []);

/** A template's id for each weekday that has one, where 0 is Sunday. */
export const weekdayTemplatesSetting = defineSetting('weekdayTemplates', {});

/** Every template, in the person's order. Those that were never placed come last. */
export async function loadTemplates(vault, t) {
  const [stored, order] = await Promise.all([vault.list('template'), readSetting(vault, orderSetting)]);
  const byId = new Map([...builtInTemplates(t), ...sortByName(stored)].map((template) => [template.id, template]));
  const shown = [...byId.values()].filter(({ hidden }) => !hidden);
  return sortBy(shown, ({ id }) => (order.includes(id) ? order.indexOf(id) : order.length));
}

/** The template that a new entry on this day starts with, or null. */
export async function loadDefaultTemplate(vault, t, day) {
  const id = (await readSetting(vault, weekdayTemplatesSetting))[weekdayOf(day)];
  return (id && (await loadTemplates(vault, t)).find((template) => template.id === id)) ?? null;
}

export const startEveryDayWith = (vault, id) =>
  vault.write((transaction) =>
    writeSetting(transaction, weekdayTemplatesSetting, Object.fromEntries(range(7).map((weekday) => [weekday, id]))),
  );

export const saveTemplate = (vault, { id, name, icon, body }) =>
  vault.write((transaction) => transaction.save('template', { id, name, icon, body, hidden: false }));

export const orderTemplates = (store, templates) =>
  writeSetting(
    store,
    orderSetting,
    templates.map(({ id }) => id),
  );

/** The copy stands just after its original among `templates`. */
export const duplicateTemplate = (vault, templates, { id, icon, body }, name) =>
  vault.write(async (transaction) => {
    const copy = await transaction.save('template', { name, icon, body });
    await orderTemplates(
      transaction,
      templates.flatMap((template) => (template.id === id ? [template, copy] : template)),
    );
  });

export const deleteTemplate = (vault, template) =>
  vault.write((transaction) =>
    builtInIds().includes(template.id)
      ? transaction.save('template', { ...template, hidden: true })
      : transaction.remove('template', template.id),
  );

export async function hasChangedBuiltIns(vault) {
  const storedIds = (await vault.list('template')).map(({ id }) => id);
  return builtInIds().some((id) => storedIds.includes(id));
}

/** Brings the built-in templates back as they came. The person's own are untouched. */
export const restoreBuiltIns = (vault) =>
  vault.write(async (transaction) => {
    for (const id of builtInIds()) await transaction.remove('template', id);
  });
