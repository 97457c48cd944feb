// Taking a page out of the page tree leaves its content in the file, and so does copying the other
// pages to a new one: links, form fields and shared resources all lead back to it.
import { PDFArray, PDFDict, PDFName, PDFPageTree, PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { resourcesDrawnBy } from './resources.js';

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'].map(PDFName.of);
const [ANNOTS, FIELDS, FORM, KIDS, NAMES, PAGES] = ['Annots', 'Fields', 'AcroForm', 'Kids', 'Names', 'Pages'].map(
  PDFName.of,
);

// The rest (bookmarks, tags, attachments, previews) can quote a page that was deleted.
const SAFE_IN_CATALOG = ['Type', 'Version', 'Pages', 'AcroForm', 'OCProperties', 'Names', 'Dests', 'Lang'];
const SAFE_IN_FORM = ['Fields', 'DA', 'DR', 'Q', 'NeedAppearances'];

function keepOnly(dictionary, names) {
  if (!(dictionary instanceof PDFDict)) return;
  for (const key of dictionary.keys()) if (!names.includes(key.decodeText())) dictionary.delete(key);
}

function itemsOf(dictionary, key) {
  const array = dictionary instanceof PDFDict && dictionary.lookup(key);
  return array instanceof PDFArray ? array.asArray() : [];
}

function plantPageTree({ context, catalog }, pages) {
  const tree = PDFPageTree.withContext(context);
  const treeRef = context.register(tree);
  for (const { node, ref } of pages) {
    for (const key of INHERITED) {
      const value = node.getInheritableAttribute(key);
      if (value) node.set(key, value);
    }
    node.setParent(treeRef);
    tree.pushLeafNode(ref);
  }
  catalog.set(PAGES, treeRef);
}

/** Drops the form fields that have no widget left, and their values with them. True if any remain. */
function pruneFields(context, parent, key) {
  const kept = itemsOf(parent, key).filter((ref) => {
    const field = context.lookup(ref);
    return field instanceof PDFDict && (!field.has(KIDS) || pruneFields(context, field, KIDS));
  });
  parent.set(key, context.obj(kept));
  return kept.length > 0;
}

function erase({ context, catalog }, deleted, kept) {
  const belongings = (pages) => [...resourcesDrawnBy(pages), ...pages.flatMap(({ node }) => itemsOf(node, ANNOTS))];
  const stillNeeded = new Set(belongings(kept));
  for (const ref of [...belongings(deleted), ...deleted.map((page) => page.ref)]) {
    if (ref instanceof PDFRef && !stillNeeded.has(ref)) context.delete(ref);
  }
  const form = catalog.lookup(FORM);
  if (form instanceof PDFDict) pruneFields(context, form, FIELDS);
  keepOnly(form, SAFE_IN_FORM);
  keepOnly(catalog.lookup(NAMES), ['Dests']);
  keepOnly(catalog, SAFE_IN_CATALOG);
}

/** Removes every object that the document no longer leads to, earlier revisions included. */
function dropUnreachable({ context }) {
  const reached = new Set([context.trailerInfo.Root, context.trailerInfo.Info]);
  for (const object of reached) {
    if (object instanceof PDFRef) reached.add(context.lookup(object));
    if (object instanceof PDFStream) reached.add(object.dict);
    if (object instanceof PDFArray) for (const item of object.asArray()) reached.add(item);
    if (!(object instanceof PDFDict)) continue;
    for (const [key, value] of object.entries()) {
      if (context.lookup(value)) reached.add(value);
      else object.delete(key);
    }
  }
  for (const [ref] of context.enumerateIndirectObjects()) if (!reached.has(ref)) context.delete(ref);
}

/** Leaves the document with just these of its pages, in this order, and returns them. */
export function arrangePages(document, order) {
  const all = document.getPages();
  const kept = order.map((index) => all[index]);
  const deleted = all.filter((page) => !kept.includes(page));
  if (deleted.length > 0) erase(document, deleted, kept);
  if (kept.some((page, position) => page !== all[position])) document.catalog.delete(PDFName.of('PageLabels'));
  plantPageTree(document, kept);
  dropUnreachable(document);
  return kept;
}
