import { z } from 'zod';

import { derivedId } from '../../utils/ids.js';
import { defineRecordType } from '../vault/index.js';

const settingType = (name, local) =>
  defineRecordType({
    name,
    local,
    fields: { key: z.string(), value: z.unknown() },
    describe: (setting) => setting.key,
    keepLoser: () => null,
  });

// A record for each setting, so that two phones changing different ones never conflict.
export const recordTypes = [settingType('setting', false), settingType('deviceSetting', true)];

/**
 * @param {string} key
 * @param {any} fallback Its value until the person sets one.
 * @param {{ local?: boolean }} [options] A local setting never travels in a backup or by sync.
 */
export const defineSetting = (key, fallback, { local = false } = {}) => ({
  key,
  fallback,
  type: local ? 'deviceSetting' : 'setting',
});

export function settingValue(records, setting) {
  const record = records.find(({ key }) => key === setting.key);
  return record ? record.value : setting.fallback;
}

/** @param store The vault, or a transaction. */
export const readSetting = async (store, setting) => settingValue(await store.list(setting.type), setting);

export const writeSetting = (store, { type, key }, value) => store.save(type, { id: derivedId(type, key), key, value });
