import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createPublisher, SNAPSHOT_CONTEXT } from '../../../mobile-app/features/widgets/services/index.js';
import { nodeCipher } from '../../support/nodePlatform.js';

const textOf = (path) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');
const vector = JSON.parse(textOf('test/fixtures/widgetSnapshot.json'));

/** The steps that the Swift and the Kotlin take, with none of the app's code. */
async function openAsAWidget({ sealed, key }) {
  const bytes = Buffer.from(sealed, 'base64');
  const secret = await webcrypto.subtle.importKey('raw', Buffer.from(key, 'base64'), 'AES-GCM', false, ['decrypt']);
  const settings = { name: 'AES-GCM', iv: bytes.subarray(0, 12), additionalData: Buffer.from(vector.context) };
  return JSON.parse(Buffer.from(await webcrypto.subtle.decrypt(settings, secret, bytes.subarray(12))));
}

function createWidgets() {
  const received = [];
  const widgets = { publish: async (sealed, key) => received.push({ sealed, key }) };
  return { received, publish: createPublisher({ cipher: nodeCipher, widgets }) };
}

it('seals a snapshot in the format of the test vector, with no readable title', async () => {
  const { received, publish } = createWidgets();
  await publish(vector.snapshot);
  expect(await openAsAWidget(vector)).toEqual(vector.snapshot);
  expect(await openAsAWidget(received[0])).toEqual(vector.snapshot);
  expect(Buffer.from(received[0].sealed, 'base64').includes(vector.snapshot.next[0].title)).toBe(false);
});

it('takes a new key for each snapshot, and skips one that has not changed', async () => {
  const { received, publish } = createWidgets();
  for (const more of ['a', 'a', 'b']) await publish({ ...vector.snapshot, more });
  expect(received).toHaveLength(2);
  await expect(openAsAWidget({ sealed: received[0].sealed, key: received[1].key })).rejects.toThrow();
});

it('agrees with the native readers on the format’s name and fields', () => {
  const swift = textOf('mobile-app/targets/widgets/Snapshot.swift');
  const kotlin = ['SnapshotStore', 'SnapshotWidget', 'TodayWidget', 'NextEventWidget']
    .map((name) => textOf(`mobile-app/modules/home-widgets/android/src/main/java/app/morrowleaf/widgets/${name}.kt`))
    .join();
  const { snapshot } = vector;
  const fields = [snapshot, snapshot.today[0], snapshot.today[0].rows[0], snapshot.next[0]].flatMap(Object.keys);
  expect(fields.filter((name) => !swift.includes(` ${name}: `) || !kotlin.includes(`"${name}"`))).toEqual([]);
  for (const source of [swift, kotlin]) expect(source).toContain(`"${SNAPSHOT_CONTEXT}"`);
});
