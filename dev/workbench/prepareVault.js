import { recordTypes } from '../../mobile-app/app/recordTypes.js';
import { premiumSetting } from '../../mobile-app/services/premium/index.js';
import { writeSetting } from '../../mobile-app/services/settings/index.js';
import { createVault, inspectVault, openVault } from '../../mobile-app/services/vault/index.js';

const HAS_CONTENT = "SELECT 1 FROM records WHERE type NOT IN ('setting', 'deviceSetting') LIMIT 1";

/** Does what the address asks before the app starts, through the app's own vault. */
export async function prepareVault(device, { sample, premium, ...sampleOptions }) {
  if (premium) device.billing.grant();
  if (!sample) return;
  const platform = { ...device, recordTypes };
  const status = await inspectVault(platform);
  if (status === 'keyLost') return;
  const vault = await (status === 'new' ? createVault(platform) : openVault(platform));
  if (sample !== 'empty' && (await device.database.all(HAS_CONTENT, [])).length === 0) {
    const { fillVault } = await import('../samples/index.js');
    await fillVault(vault, sample, { ...sampleOptions, now: device.clock.now() });
  }
  if (premium) await writeSetting(vault, premiumSetting, true);
}
