import { createDrawingQueue } from '../../../mobile-app/features/pdfs/viewer/drawingQueue.js';
import { range } from '../../../mobile-app/utils/collections.js';

const untilIdle = () => new Promise((resolve) => setTimeout(resolve));

function setUp() {
  const events = [];
  async function cleanup() {
    events.push('cleanup');
    throw new Error('A page is being read');
  }
  const queue = createDrawingQueue({ cleanup });
  const add = (page) => queue({ distance: () => Math.abs(page - 5), draw: async () => events.push(page) });
  return { events, add };
}

it('draws the nearest page first, and none that has been withdrawn', async () => {
  const { events, add } = setUp();
  const [, withdrawFourth] = [3, 4, 5, 6].map(add);
  withdrawFourth();
  await untilIdle();
  expect(events).toEqual([5, 6, 3]);
});

it('has pdf.js let go of what it keeps now and then, and goes on if it refuses', async () => {
  const { events, add } = setUp();
  range(100).forEach(add);
  await untilIdle();
  expect(events.filter((event) => event === 'cleanup')).toHaveLength(2);
  expect(events.at(-1)).toBe(99);
});
