import { fillVault } from '../../dev/samples/index.js';
import { createTestVault } from './testVault.js';

export async function fillWithWeek(phone) {
  await fillVault(phone.vault, 'week', { now: phone.clock.now() });
  return phone;
}

export const createWeekVault = async () => fillWithWeek(await createTestVault());
