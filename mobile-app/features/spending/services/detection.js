import { sha256 } from '@noble/hashes/sha2.js';

import { readSetting, writeSetting } from '../../../services/settings/index.js';
import { textToBytes, toBase64 } from '../../../utils/bytes.js';
import { addDays } from '../../../utils/dates/index.js';
import {
  calmName,
  detectionSetting,
  findLookAlike,
  findSettledDue,
  isSameDelivery,
  LOOK_ALIKE_DAYS,
  newestFirst,
  readBankNotification,
  sourceAppsSetting,
} from '../model/index.js';
import { loadBillSchedule } from './bills.js';
import { loadCatalogue, loadMonthsAround } from './books.js';
import { loadMerchants } from './reports.js';
import { enteredAt } from './transactions.js';

export const chooseSourceApp = (vault, app, isRead) =>
  vault.write(async (write) => {
    const others = (await readSetting(write, sourceAppsSetting)).filter(({ id }) => id !== app.id);
    await writeSetting(write, sourceAppsSetting, isRead ? [...others, app] : others);
  });

/** What waits in Review, and whatever is recorded within a few days of a date. */
const loadNeighbours = async (store, date) => [
  ...(await loadMonthsAround(store, addDays(date, -LOOK_ALIKE_DAYS), addDays(date, LOOK_ALIKE_DAYS))),
  ...(await store.list('transaction')),
];

/**
 * Empties the phone's queue of bank notifications into Review. Only the amount and the merchant
 * of a payment are kept. The queue is cleared last, so a failed write loses nothing.
 */
export async function collectNotifications(vault, { bankNotifications, locale }) {
  const waiting = await bankNotifications.waiting();
  if (waiting.length === 0) return;
  await vault.write(async (write) => {
    const apps = (await readSetting(write, detectionSetting)) ? await readSetting(write, sourceAppsSetting) : [];
    const { currency } = await loadCatalogue(write);
    for (const notification of waiting) {
      const app = apps.find(({ id }) => id === notification.appId);
      const payment = app && readBankNotification(wordingOf(notification, app), { locale: locale.tag, currency });
      if (payment) await fileForReview(write, payment, deliveryOf(notification, app));
    }
  });
  await bankNotifications.forget(waiting.map(({ id }) => id));
}

/** A title can be the shop's name, but not when it is the app's own. */
const wordingOf = ({ title, text }, app) => ({ title: title === app.name ? '' : title, text });

const deliveryOf = ({ key, title, text, postedAt }, app) => ({
  appName: app.name,
  fingerprint: toBase64(sha256(textToBytes(JSON.stringify([app.id, key, title, text])))),
  postedAt,
});

async function fileForReview(write, payment, delivery) {
  const entered = enteredAt(new Date(delivery.postedAt));
  const neighbours = await loadNeighbours(write, entered.date);
  if (neighbours.some((other) => other.delivery && isSameDelivery(other.delivery, delivery))) return;
  const merchant = calmName(payment.merchant ?? '');
  await write.save('transaction', {
    ...payment,
    ...entered,
    merchant,
    delivery,
    source: 'notification',
    status: 'review',
  });
}

/**
 * What waits in Review, each with the account and category that accepting would give it, any
 * `lookAlike`, and any `due` date that it may pay.
 */
export async function loadReview(vault, today) {
  const [catalogue, waiting, merchants, schedule] = await Promise.all([
    loadCatalogue(vault),
    vault.list('transaction'),
    loadMerchants(vault, today),
    loadBillSchedule(vault),
  ]);
  async function itemFor(detected) {
    const known = merchants.named(detected.merchant, detected.kind === 'income');
    const accounts = catalogue.accountsIn(detected.currency);
    const account = accounts.find(({ id }) => id === known?.last?.accountId) ?? accounts[0];
    return {
      detected,
      suggestion: { accountId: account?.id ?? null, categoryId: known?.categoryId ?? null },
      due: account ? findSettledDue(detected, schedule) : null,
      lookAlike: findLookAlike(detected, await loadNeighbours(vault, detected.date)),
    };
  }
  return { catalogue, items: await Promise.all(newestFirst(waiting).map(itemFor)) };
}

export function acceptDetected(vault, { detected, suggestion, due }) {
  const payment = due && { billId: due.bill.id, billDay: due.day, categoryId: due.bill.categoryId };
  return vault.write((write) =>
    write.update('transaction', detected.id, { ...suggestion, ...payment, status: 'confirmed' }),
  );
}

export const dismissDetected = (vault, { detected }) =>
  vault.write((write) => write.update('transaction', detected.id, { status: 'dismissed' }));
