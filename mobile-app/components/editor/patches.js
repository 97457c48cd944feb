/**
 * An edit as it crosses the bridge: within the node at `path`, `count` children from `start` become
 * `nodes`. A keystroke costs one paragraph, however long the document is.
 * @typedef {{ path: number[], start: number, count: number, nodes: object[] }} Patch
 */

// ProseMirror's attributes have no prototype, and list every unset one as null.
const plainJson = (nodes) => JSON.parse(JSON.stringify(nodes, (_, value) => value ?? undefined));

/** The patch that puts a whole ProseMirror document in place of any other. */
export const patchOfWhole = (doc) => ({
  path: [],
  start: 0,
  count: Number.MAX_SAFE_INTEGER,
  nodes: plainJson(doc.children),
});

/** The patch between two ProseMirror nodes, which share the children that an edit left alone. */
export function patchBetween(before, after, path = []) {
  const shortest = Math.min(before.childCount, after.childCount);
  let start = 0;
  while (start < shortest && before.child(start) === after.child(start)) start += 1;
  let tail = 0;
  while (tail < shortest - start && before.children.at(-1 - tail) === after.children.at(-1 - tail)) tail += 1;

  const [removed, added] = [before, after].map((node) => node.children.slice(start, node.childCount - tail));
  const isWithinOne = removed.length === 1 && added.length === 1 && removed[0].sameMarkup(added[0]);
  if (isWithinOne && !added[0].isTextblock && !added[0].isLeaf)
    return patchBetween(removed[0], added[0], [...path, start]);
  return { path, start, count: removed.length, nodes: plainJson(added) };
}

/** A JSON document with a patch applied. It shares all that is unchanged with the one before. */
export function applyPatch(node, { path: [index, ...deeper], ...patch }) {
  const content = [...(node.content ?? [])];
  if (index === undefined) content.splice(patch.start, patch.count, ...patch.nodes);
  else content[index] = applyPatch(content[index], { ...patch, path: deeper });
  return { ...node, content };
}
