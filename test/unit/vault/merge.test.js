import fc from 'fast-check';
import { z } from 'zod';

import { mergeRevisions } from '../../../mobile-app/services/vault/merge.js';
import { understood } from '../../../mobile-app/services/vault/revisions.js';
import { pageType } from '../../support/pages.js';

const type = pageType();
const merge = (local, incoming) => mergeRevisions(local, incoming, () => type);

const edit = (last, author, updatedAt, fields) => ({
  id: 'page',
  type: 'page',
  updatedAt,
  deleted: !fields,
  editId: `${author}${updatedAt}`,
  author,
  vector: { ...last?.vector, [author]: (last?.vector[author] ?? 0) + 1 },
  fields: fields ? type.schema.parse(fields) : {},
});
const START = edit(null, 'a', 1, { title: 'Start' });

it('two phones reach the same winner and the same copy, and merging again changes nothing', () => {
  const edits = (author) =>
    fc
      .tuple(fc.integer({ min: 2, max: 4 }), fc.option(fc.record({ title: fc.constantFrom('One', 'Two') })))
      .map((made) => edit(START, author, ...made));
  fc.assert(
    fc.property(edits('a'), edits('b'), (mine, theirs) => {
      const { winner, copy } = merge(mine, theirs);
      expect(merge(theirs, mine)).toEqual({ winner, copy });
      for (const seen of [START, mine, theirs, winner]) expect(merge(winner, seen)).toEqual({ winner, copy: null });
    }),
  );
});

it('an edit that loses to a deletion is kept, and a deletion that loses is not', () => {
  expect(merge(edit(START, 'a', 2, { title: 'Mine' }), edit(START, 'b', 3, null))).toMatchObject({
    winner: { deleted: true },
    copy: { fields: { title: 'Mine', conflictOf: 'page' } },
  });
  expect(merge(edit(START, 'a', 3, { title: 'Mine' }), edit(START, 'b', 2, null))).toMatchObject({
    winner: { deleted: false },
    copy: null,
  });
});

it('edits that differ only in incidental fields leave no copy', () => {
  expect(
    merge(edit(START, 'a', 2, { title: 'Same', readAt: 1 }), edit(START, 'b', 3, { title: 'Same', readAt: 2 })).copy,
  ).toBeNull();
});

it('someone who kept typing while their edit won elsewhere gets no copy of their own draft', () => {
  const draft = edit(START, 'b', 3, { title: 'Dra' });
  const { winner } = merge(edit(START, 'a', 2, { title: 'Mine' }), draft);
  expect(merge(edit(draft, 'b', 4, { title: 'Draft' }), winner)).toMatchObject({
    winner: { fields: { title: 'Draft' } },
    copy: null,
  });
});

it('a revision from elsewhere gains defaults, and keeps unknown fields at any depth', () => {
  const nested = pageType({ fields: { marks: z.array(z.object({ x: z.int(), size: z.int().default(1) })) } });
  expect(
    understood({ ...START, fields: { title: 'New', later: 1, marks: [{ x: 2, tilt: 3 }] } }, nested).fields,
  ).toEqual({
    ...START.fields,
    title: 'New',
    later: 1,
    marks: [{ x: 2, size: 1, tilt: 3 }],
  });
  expect(understood({ ...START, fields: { title: 7, marks: [] } }, nested)).toBeNull();
});

it('a phone that was put back to an older copy of itself loses neither its new edit nor the ones it forgot', () => {
  const forgotten = edit(START, 'a', 2, { title: 'Forgotten' });
  for (const elsewhere of [forgotten, edit(forgotten, 'a', 3, { title: 'Forgotten' })]) {
    expect(merge(edit(START, 'a', 9, { title: 'New' }), elsewhere)).toMatchObject({
      winner: { fields: { title: 'New' } },
      copy: { fields: { title: 'Forgotten' } },
    });
  }
});
