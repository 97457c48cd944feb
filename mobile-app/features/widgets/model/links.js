import { daySchema } from '../../../utils/dates/index.js';

export const PLANNER_LINK = 'morrowleaf://planner';
export const QUICK_ADD_LINK = 'morrowleaf://add';

const ITEM_LINK = /^morrowleaf:\/\/item\/([\da-f-]{36})(?:\/([\d-]{10}))?$/;

export const linkTo = ({ id, occurrence }) => ['morrowleaf://item', id, occurrence].filter(Boolean).join('/');

/** `{ id, occurrence }`, or null for anything but a well-formed link to an item. */
export function itemInLink(url) {
  const [, id, occurrence = null] = ITEM_LINK.exec(url) ?? [];
  return id && daySchema.nullable().safeParse(occurrence).success ? { id, occurrence } : null;
}
