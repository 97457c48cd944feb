import { recordsFrame, manifestFrame } from '../../../mobile-app/services/backup/contents.js';
import { MANIFEST, RECORDS, startFrames } from '../../../mobile-app/services/backup/frames.js';
import { createBackupKey } from '../../../mobile-app/services/backup/header.js';
import { writeBackup } from '../../../mobile-app/services/backup/index.js';
import { premiumSetting } from '../../../mobile-app/services/premium/index.js';
import {
  defineSetting,
  readSetting,
  recordTypes as settingTypes,
  writeSetting,
} from '../../../mobile-app/services/settings/index.js';
import { CONFLICTS } from '../../../mobile-app/services/vault/index.js';
import { sourceOfBytes } from '../../../mobile-app/utils/bytes.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';
import { derivedId } from '../../../mobile-app/utils/ids.js';
import { backUp, lookInto, PASSPHRASE, restore } from '../../support/backups.js';
import { damageRecord } from '../../support/faults.js';
import { createMemoryFile } from '../../support/nodePlatform.js';
import { holdsBytes, pageType, savePageWithPhoto, titlesIn } from '../../support/pages.js';
import { createTestVault } from '../../support/testVault.js';
import { contentsOf } from '../../support/vaultContents.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const setUp = (...more) => createTestVault({ recordTypes: [pageType(), ...settingTypes, ...more] });
const expectFailure = (work, name) => expect(work).rejects.toMatchObject({ messageKey: `backup.errors.${name}` });

describe('an import', () => {
  it('keeps newer edits, and keeps the loser where both phones edited', async () => {
    const [first, second] = [await setUp(), await setUp()];
    const [newer, both] = [
      await first.vault.save('page', { title: 'One' }),
      await first.vault.save('page', { title: 'Two' }),
    ];
    await restore(second, await backUp(first));
    await first.vault.update('page', both.id, { title: 'Two, there' });
    second.clock.advance(1000);
    await second.vault.update('page', newer.id, { title: 'One, here' });
    await second.vault.update('page', both.id, { title: 'Two, here' });

    const backup = await backUp(first);
    await restore(second, backup);
    expect([await titlesIn(second.vault), await titlesIn(second.vault, CONFLICTS)]).toEqual([
      ['One, here', 'Two, here'],
      ['Two, there'],
    ]);
    const before = await second.database.all('SELECT * FROM records', []);
    expect(await restore(second, backup, { bringBack: true })).toEqual({ changed: 0 });
    expect(await second.database.all('SELECT * FROM records', [])).toEqual(before);
  });

  it('brings back what was deleted since only when asked, with a photo that was swept long ago', async () => {
    const phone = await setUp();
    const saved = await savePageWithPhoto(phone.vault, 'Weir');
    const backup = await backUp(phone);
    await phone.vault.remove('page', saved.page.id);
    phone.vault = await phone.restart();
    await phone.vault.media.sweep();
    phone.clock.advance(2 * DAY_MS);
    await phone.vault.media.sweep();

    expect(await lookInto(phone, backup)).toMatchObject({
      deletedSince: { page: 1, media: 1 },
      manifest: { counts: { page: 1, 'media.photo': 1 } },
    });
    await restore(phone, backup);
    expect(await titlesIn(phone.vault)).toEqual([]);
    await restore(phone, backup, { bringBack: true });
    expect([await titlesIn(phone.vault), await holdsBytes(phone.vault, saved)]).toEqual([['Weir'], true]);
  });

  it('cannot grant premium, change this phone’s own settings or name a folder, however the file was made', async () => {
    const phone = await setUp();
    const ownSetting = defineSetting('lock', false, { local: true });
    const { id: ownId } = await writeSetting(phone.vault, ownSetting, true);
    const forged = (id, type, fields) => ({
      id,
      type,
      fields,
      updatedAt: 8e15,
      deleted: false,
      editId: 'e',
      vector: { [phone.vault.newId()]: 1 },
    });
    const revisions = [
      forged(derivedId('deviceSetting', 'premium'), 'deviceSetting', { key: 'premium', value: true }),
      forged(ownId, 'deviceSetting', { key: 'lock', value: false }),
      forged(ownId, 'setting', { key: 'lock', value: false }),
      forged('../vault', 'media', { kind: 'photo', mimeType: '', size: 1, key: `${'A'.repeat(43)}=` }),
    ];
    const file = createMemoryFile();
    const writeFrame = await startFrames(file, await createBackupKey(phone.cipher, PASSPHRASE));
    await writeFrame(RECORDS, await recordsFrame.pack(revisions));
    await writeFrame(
      MANIFEST,
      await manifestFrame.pack({ createdAt: 1, counts: {}, revisions: 4, recordBytes: 0, chunks: 0 }),
    );

    expect(await restore(phone, file)).toEqual({ changed: 0 });
    expect([await readSetting(phone.vault, premiumSetting), await readSetting(phone.vault, ownSetting)]).toEqual([
      false,
      true,
    ]);
  });

  it('keeps the types that a newer release added, and hands them on in its own backups', async () => {
    const recipes = pageType({ name: 'recipe' });
    const [newer, older, newest] = [await setUp(recipes), await setUp(), await setUp(recipes)];
    await newer.vault.save('recipe', { title: 'Soup' });
    await restore(older, await backUp(newer));
    await restore(newest, await backUp(older));
    expect(await contentsOf(newest.vault)).toEqual(await contentsOf(newer.vault));
  });

  it.each(['files', 'records'])('that is cancelled among its %s leaves nothing behind', async (lastStep) => {
    const [first, second] = [await setUp(), await setUp()];
    await savePageWithPhoto(first.vault, 'Weir');
    const controller = new AbortController();
    const job = { signal: controller.signal, onProgress: (_, step) => step === lastStep && controller.abort() };
    await expect(restore(second, await backUp(first), job)).rejects.toBeInstanceOf(Cancelled);
    expect(await second.database.all('SELECT id FROM records UNION SELECT id FROM staged', [])).toEqual([]);
    expect(await second.chunks.fileIds()).toEqual([]);
  });

  it('says what is wrong with a passphrase, a file or the space left', async () => {
    const [first, second] = [await setUp(), await setUp()];
    await savePageWithPhoto(first.vault, 'Weir');
    const backup = await backUp(first);
    await expectFailure(lookInto(second, backup, `${PASSPHRASE} `), 'wrongPassphrase');
    await expectFailure(lookInto(second, { bytes: new TextEncoder().encode('%PDF-1.7') }), 'notABackup');
    await expectFailure(lookInto(second, { bytes: backup.bytes.with(10, 2) }), 'newer');
    await expectFailure(lookInto(second, { bytes: backup.bytes.with(11, 40) }), 'damaged');
    await expectFailure(lookInto(second, { bytes: backup.bytes.subarray(0, -1) }), 'damaged');
    second.chunks.freeBytes = async () => 100_000;
    await expectFailure(restore(second, backup), 'noSpace');
    expect([await titlesIn(second.vault), await second.chunks.fileIds()]).toEqual([[], []]);
  });
});

describe('an export', () => {
  it('needs eight characters, and opens however a keyboard composes them', async () => {
    const phone = await setUp();
    await expectFailure(backUp(phone, { passphrase: '🌿🌿🌿🌿' }), 'tooShort');
    const backup = await backUp(phone, { passphrase: 'caf\u00e9 au lait' });
    expect(await lookInto(phone, backup, 'cafe\u0301 au lait')).toMatchObject({
      manifest: { createdAt: phone.clock.now().getTime() },
    });
  });

  it('fails if what was written does not read back', async () => {
    const phone = await setUp();
    await savePageWithPhoto(phone.vault, 'Weir');
    const file = createMemoryFile();
    const { append } = file;
    file.append = (bytes) => append(bytes.length > 100_000 ? bytes.with(500, ~bytes[500]) : bytes);
    await expectFailure(writeBackup(phone, file, PASSPHRASE), 'notReadBack');
  });

  it('passes a saved copy only if it is the whole of this very backup', async () => {
    const phone = await setUp();
    await savePageWithPhoto(phone.vault, 'Weir');
    const earlier = await backUp(phone);
    const { bytes, checkCopy } = await backUp(phone);
    await checkCopy(sourceOfBytes(bytes));
    const middle = bytes.length >> 1;
    for (const copy of [new Uint8Array(0), bytes.subarray(0, -1), bytes.with(middle, ~bytes[middle]), earlier.bytes])
      await expectFailure(checkCopy(sourceOfBytes(copy)), 'notReadBack');
  });

  it('goes on past a damaged record or file, and says how many it left out', async () => {
    const [first, second] = [await setUp(), await setUp()];
    const [broken, sound] = [
      await savePageWithPhoto(first.vault, 'Broken'),
      await savePageWithPhoto(first.vault, 'Sound'),
    ];
    await damageRecord(first.database, broken.page.id);
    await first.chunks.write(broken.photo.id, 1, new Uint8Array(50));
    const backup = await backUp(first);
    expect(backup).toMatchObject({ unreadable: 1, incompleteFiles: 1 });
    await restore(second, backup);
    expect([await titlesIn(second.vault), await holdsBytes(second.vault, sound)]).toEqual([['Sound'], true]);
  });

  it('moves its progress bar only forwards, to the end', async () => {
    const phone = await setUp();
    await savePageWithPhoto(phone.vault, 'Weir');
    const fractions = [];
    await backUp(phone, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });
});

it('an earlier backup repairs a record and a file that were damaged since', async () => {
  const phone = await setUp();
  const saved = await savePageWithPhoto(phone.vault, 'Weir');
  const backup = await backUp(phone);
  await damageRecord(phone.database, saved.page.id);
  await phone.chunks.write(saved.photo.id, 1, new Uint8Array(50));
  phone.vault = await phone.restart();
  await restore(phone, backup);
  expect([await titlesIn(phone.vault), await holdsBytes(phone.vault, saved), phone.vault.damage.records()]).toEqual([
    ['Weir'],
    true,
    [],
  ]);
});
