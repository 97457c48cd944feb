import { arrayAsString, decodePDFRawStream, PDFArray, PDFDict, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

const KINDS = ['XObject', 'Pattern', 'Shading'].map(PDFName.of);
const [IMAGE, RESOURCES, SUBTYPE] = ['Image', 'Resources', 'Subtype'].map(PDFName.of);
const NAME = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/g;

/** Tells whether some content uses a name. If it cannot be decoded, it may use any. */
function nameTest(streams) {
  try {
    const content = streams.map((stream) => arrayAsString(decodePDFRawStream(stream).decode())).join(' ');
    const names = new Set(Array.from(content.matchAll(NAME), ([, name]) => PDFName.of(name)));
    return (name) => names.has(name);
  } catch {
    return () => true;
  }
}

/** The pictures, forms and patterns that some pages really draw. Many files list all of theirs on every page. */
export function resourcesDrawnBy(pages) {
  const drawn = new Set();

  function follow(streams, resources) {
    if (!(resources instanceof PDFDict)) return;
    const lists = KINDS.map((kind) => resources.lookup(kind)).filter((list) => list instanceof PDFDict);
    const listed = lists.flatMap((list) => list.entries()).filter(([, ref]) => !drawn.has(ref));
    if (listed.length === 0) return;
    const isUsed = nameTest(streams);
    for (const [, ref] of listed.filter(([name]) => isUsed(name))) {
      drawn.add(ref);
      const object = resources.context.lookup(ref);
      const hasContent = object instanceof PDFRawStream && object.dict.lookup(SUBTYPE) !== IMAGE;
      if (hasContent) follow([object], object.dict.lookup(RESOURCES) ?? resources);
    }
  }

  for (const { node } of pages) {
    const contents = node.Contents();
    const parts = contents instanceof PDFArray ? contents.asArray() : [contents];
    follow(parts.map((part) => node.context.lookup(part)).filter(Boolean), node.Resources());
  }
  return drawn;
}
