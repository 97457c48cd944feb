import { addDays } from '../../mobile-app/utils/dates/index.js';

const LINES = [
  ['user', 'Presented the rain garden to the Okafors. They asked for more ferns, which never happens.'],
  ['ai', 'That sounds like a good meeting. Which part were you proudest of?'],
  ['user', 'The stepping stones. I nearly cut them from the plan last night.'],
  ['ai', 'I’m glad you kept them. What made you change your mind?'],
];

export async function week({ vault, today }) {
  await vault.save('chat', { day: addDays(today, -2), messages: LINES.map(([role, text]) => ({ role, text })) });
}

export const seeded = week;
