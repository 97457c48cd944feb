import { createWorkshop } from '../../../mobile-app/features/pdfs/services/workshop.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';

it('gives a job to a restarted engine once more, then gives up on it and goes on', async () => {
  const { run, ports } = createWorkshop().reading;
  const [heavy, light] = [run('heavy', {}, {}), run('light', {}, {})];
  const outcome = expect(heavy).rejects.toThrow('pdfs.errors.tooHeavy');
  const taken = [await ports.takeJob(), await ports.takeJob(), await ports.takeJob()];
  expect(taken.map(({ name }) => name)).toEqual(['heavy', 'heavy', 'light']);
  await ports.finishJob(taken[0].id, { result: 'from the old engine' });
  await ports.finishJob(taken[2].id, { result: 'done' });
  expect(await light).toBe('done');
  await outcome;
});

it('never starts a job that was cancelled while it waited', async () => {
  const { run, ports } = createWorkshop().reading;
  const stopping = new AbortController();
  const dropped = run('dropped', {}, { signal: stopping.signal });
  run('wanted', {}, {});
  stopping.abort();
  await expect(dropped).rejects.toThrow(Cancelled);
  expect((await ports.takeJob()).name).toBe('wanted');
});
