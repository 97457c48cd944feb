import { runAiAction } from '../../../mobile-app/features/ai/services/index.js';
import { premiumSetting } from '../../../mobile-app/services/premium/index.js';
import { writeSetting } from '../../../mobile-app/services/settings/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';
import { createTestVault } from '../../support/testVault.js';

async function setUp() {
  const { vault, clock } = await createTestVault();
  const aiEngine = {
    prompts: [],
    available: async () => true,
    run: async (prompt) => `Answer ${aiEngine.prompts.push(prompt)}`,
  };
  const act = (text = 'A day', controls = {}) =>
    runAiAction({ vault, clock, aiEngine }, ({ ask }) => ask('Reflect.', text), controls);
  const successesOf = async (count) =>
    (await Promise.allSettled(range(count).map(() => act()))).filter(({ value }) => value).length;
  return { vault, clock, aiEngine, act, successesOf };
}

it('runs ten of fifteen actions started at once, and sends nothing for the rest', async () => {
  const { aiEngine, act, successesOf } = await setUp();
  expect(await successesOf(15)).toBe(10);
  await expect(act()).rejects.toMatchObject({ messageKey: 'ai.spent.message' });
  expect(aiEngine.prompts).toHaveLength(10);
});

it('starts again at local midnight', async () => {
  const { clock, successesOf } = await setUp();
  await successesOf(10);
  clock.set('2027-03-10T23:59');
  expect(await successesOf(1)).toBe(0);
  clock.set('2027-03-11T00:00');
  expect(await successesOf(11)).toBe(10);
});

it('has no limit with premium', async () => {
  const { vault, successesOf } = await setUp();
  await writeSetting(vault, premiumSetting, true);
  expect(await successesOf(15)).toBe(15);
});

it('charges nothing for a failed, empty or cancelled action', async () => {
  const { aiEngine, act, successesOf } = await setUp();
  const { run } = aiEngine;
  aiEngine.run = () => Promise.reject(new Error('busy'));
  await expect(act()).rejects.toThrow('busy');
  aiEngine.run = async () => ' ';
  await expect(act()).rejects.toMatchObject({ messageKey: 'ai.errors.noAnswer' });
  const controller = new AbortController();
  aiEngine.run = () => new Promise(() => setTimeout(() => controller.abort()));
  await expect(act('A day', { signal: controller.signal })).rejects.toBeInstanceOf(Cancelled);
  aiEngine.run = run;
  expect(await successesOf(11)).toBe(10);
});

it('sends all of a long text, in several prompts that count once', async () => {
  const { aiEngine, act, successesOf } = await setUp();
  const sentences = range(900).map((number) => `This is sentence ${number}.`);
  await act(sentences.join(' '));
  const sent = aiEngine.prompts.join();
  expect(aiEngine.prompts.length).toBeGreaterThan(4);
  expect(sentences.filter((sentence) => !sent.includes(sentence))).toEqual([]);
  expect(await successesOf(10)).toBe(9);
});

it('sends nothing on a phone without AI', async () => {
  const { aiEngine, act } = await setUp();
  aiEngine.available = async () => false;
  await expect(act()).rejects.toMatchObject({ messageKey: 'ai.unavailable' });
  expect(aiEngine.prompts).toEqual([]);
});
