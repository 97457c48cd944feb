import { createRandom } from '../../../dev/samples/random.js';
import { readUint32 } from '../../../mobile-app/services/backup/frames.js';
import { HEADER_BYTES } from '../../../mobile-app/services/backup/header.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { backUp, restore } from '../../support/backups.js';
import { failEachWrite, FAULTS } from '../../support/faults.js';
import { pageType, savePageWithPhoto } from '../../support/pages.js';
import { createTestVault } from '../../support/testVault.js';
import { contentsOf } from '../../support/vaultContents.js';

/** A phone with data of its own, and a backup of several frames that adds to it and changes it. */
async function setUp() {
  const [phone, other] = await Promise.all(range(2).map(() => createTestVault({ recordTypes: [pageType()] })));
  const { page } = await savePageWithPhoto(phone.vault, 'Heron', 100);
  await restore(other, await backUp(phone));
  await other.vault.update('page', page.id, { title: 'Egret' });
  for (const title of ['Long', 'Longer']) await other.vault.save('page', { title, text: 'reeds '.repeat(70_000) });
  for (const index of range(5)) await savePageWithPhoto(other.vault, `Photo ${index}`, 4000);
  return {
    phone,
    backup: await backUp(other),
    before: await contentsOf(phone.vault),
    after: await contentsOf(other.vault),
  };
}

function framesOf(bytes) {
  const frames = [];
  for (let offset = HEADER_BYTES; offset < bytes.length; offset += frames.at(-1).length) {
    frames.push(bytes.subarray(offset, offset + 5 + readUint32(bytes.subarray(offset))));
  }
  return frames;
}

async function expectRefused({ phone, before }, bytes) {
  await expect(restore(phone, { bytes })).rejects.toMatchObject({
    messageKey: expect.stringMatching(/damaged|notABackup|newer/),
  });
  expect([await contentsOf(phone.vault), await phone.chunks.fileIds()]).toEqual([before, Object.keys(before.files)]);
}

it.each(FAULTS)('%s at each write of an import leaves wholly the old or the new state', async (fault) => {
  const { phone, backup, before, after } = await setUp();
  const importInto = (vault) => restore({ ...phone, vault }, backup);
  const outcomes = new Set();

  await failEachWrite(phone.platform, fault, importInto, async (vault, error, { isHealthy } = {}) => {
    const expected = error ? before : after;
    outcomes.add(expected);
    expect(await contentsOf(vault)).toEqual(expected);
    expect((await vault.buckets('page')).get('live')).toBe(
      expected.revisions.filter(({ type }) => type === 'page').length,
    );
    if (!isHealthy || !error) return;
    await importInto(vault);
    expect(await contentsOf(vault)).toEqual(after);
  });
  expect(outcomes.size).toBe(2);
});

it('200 seeded truncations and 200 bit flips are each refused, and change nothing', async () => {
  const { backup, ...state } = await setUp();
  const random = createRandom(1);
  // Half of them fall in the header and the first frame's prefix, which are a tiny part of the file.
  const somewhere = () => random.integer(0, random.chance(0.5) ? HEADER_BYTES + 5 : backup.bytes.length - 1);
  for (let run = 0; run < 200; run += 1) {
    const place = somewhere();
    await expectRefused(state, backup.bytes.with(place, backup.bytes[place] ^ (1 << random.integer(0, 7))));
    await expectRefused(state, backup.bytes.subarray(0, somewhere()));
  }
});

it('whole frames cannot be dropped, repeated, reordered or relabelled', async () => {
  const { backup, ...state } = await setUp();
  const frames = framesOf(backup.bytes);
  const relabelled = (frame, step) => frame.with(4, ((frame[4] + step - 1) % 3) + 1);
  const forgeries = frames.flatMap((frame, index) => [
    frames.toSpliced(index, 1),
    frames.toSpliced(index, 0, frame),
    frames.toSpliced(index, 1).toSpliced((index + 1) % frames.length, 0, frame),
    frames.with(index, relabelled(frame, 1)),
    frames.with(index, relabelled(frame, 2)),
  ]);
  expect(frames.map((frame) => frame[4])).toEqual([1, 1, 2, 2, 3]);
  for (const forged of forgeries)
    await expectRefused(state, Buffer.concat([backup.bytes.subarray(0, HEADER_BYTES), ...forged]));
});
