const DEEPEST_HEADING = 2;

/** Null if it leads nowhere. */
async function pageOf(document, destination) {
  try {
    const [target] = typeof destination === 'string' ? await document.getDestination(destination) : destination;
    return Number.isInteger(target) ? target : await document.getPageIndex(target);
  } catch {
    return null;
  }
}

const withPages = (document, items) =>
  Promise.all(items.map(async ({ dest, ...item }) => ({ ...item, page: await pageOf(document, dest) })));

const flatten = (headings, depth) =>
  depth > DEEPEST_HEADING
    ? []
    : headings.flatMap(({ title, dest, items }) => [{ title, dest, depth }, ...flatten(items, depth + 1)]);

export const readContents = async (document) => withPages(document, flatten((await document.getOutline()) ?? [], 0));

/** Only the links within the file. Those that lead out of it, and every other action, stay inert. */
export async function readLinks(document, index) {
  const page = await document.getPage(index + 1);
  const links = (await page.getAnnotations()).filter(({ dest }) => dest);
  return withPages(
    document,
    links.map(({ dest, rect }) => ({ dest, corners: [rect.slice(0, 2), rect.slice(2)] })),
  );
}
