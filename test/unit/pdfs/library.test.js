import { deletePages, LIMITS, movePages } from '../../../mobile-app/features/pdfs/model/pages.js';
import {
  editPages,
  eraseBelongings,
  loadLibrary,
  savePlace,
} from '../../../mobile-app/features/pdfs/services/documents.js';
import { importFiles } from '../../../mobile-app/features/pdfs/services/importing.js';
import { editMarks } from '../../../mobile-app/features/pdfs/services/marks.js';
import { readPendingPages } from '../../../mobile-app/features/pdfs/services/reading.js';
import { findForDrawer, findMatches, searchPdfs } from '../../../mobile-app/features/pdfs/services/searching.js';
import { eraseFromTrash, moveToTrash } from '../../../mobile-app/features/trash/services/index.js';
import { textToBytes } from '../../../mobile-app/utils/bytes.js';
import { range, sumBy } from '../../../mobile-app/utils/collections.js';
import { AppError, Cancelled } from '../../../mobile-app/utils/errors.js';
import { createPdfTools } from '../../support/pdfEngine.js';
import { makePdf, protectedPdf, textPdf } from '../../support/pdfFiles.js';

let tools;
beforeEach(async () => (tools = await createPdfTools()));

const search = async (query) => (await searchPdfs(tools.vault, query, { limit: 10 })).hits;
const numbersOf = async (query) => (await search(query)).map(({ number }) => number);

describe('importing', () => {
  it('keeps each file byte for byte, and goes on past one that is refused', async () => {
    const bytes = await textPdf(['One', 'Two']);
    const files = [tools.plainFile('Note.pdf', textToBytes('Hello')), tools.plainFile(' Lease  2027.PDF', bytes)];
    const { refused } = await importFiles(tools, files);
    const [pdf] = await loadLibrary(tools.vault);
    expect(refused).toMatchObject([{ name: 'Note.pdf' }]);
    expect(pdf).toMatchObject({ title: 'Lease 2027', pageOrder: [0, 1], size: bytes.length });
    expect(await tools.vault.media.read(pdf.fileMediaId)).toEqual(bytes);
  });

  it.each([
    ['notPdf', async () => ({ bytes: new Uint8Array() })],
    ['damaged', async () => ({ bytes: (await textPdf(['One'])).subarray(0, 300) })],
    ['tooLarge', async () => ({ bytes: await textPdf(['One']), size: LIMITS.megabytes * 1e6 + 1 })],
    ['tooLong', async () => ({ bytes: await makePdf((pdf) => range(LIMITS.pages + 1).forEach(() => pdf.addPage())) })],
  ])('names the cause, %s, and leaves nothing behind', async (cause, make) => {
    const { bytes, ...claims } = await make();
    const { refused } = await importFiles(tools, [Object.assign(tools.plainFile('Odd.pdf', bytes), claims)]);
    expect(refused[0].error.messageKey).toBe(`pdfs.errors.${cause}`);
    expect([await loadLibrary(tools.vault), await tools.chunks.fileIds(), [...tools.plaintext]]).toEqual([[], [], []]);
  });

  it('leaves nothing behind when it is cancelled', async () => {
    const stopping = new AbortController();
    const files = [tools.plainFile('A.pdf', await textPdf(['One'])), tools.plainFile('B.pdf')];
    const onProgress = (fraction) => fraction > 0 && stopping.abort();
    await expect(importFiles(tools, files, { signal: stopping.signal, onProgress })).rejects.toThrow(Cancelled);
    expect([await tools.chunks.fileIds(), [...tools.plaintext]]).toEqual([[], []]);
  });

  it('asks for a password until it is right, and can then read the file unaided', async () => {
    const asked = [];
    const askPassword = ({ wasWrong }) => ['guess', 'open sesame '][asked.push(wasWrong) - 1];
    await tools.add(await protectedPdf(['Salary'], 'open sesame '), { askPassword });
    await readPendingPages(tools);
    expect(asked).toEqual([false, true]);
    expect(await numbersOf('salary')).toEqual([1]);
  });
});

describe('a file too large to cross the bridge whole', () => {
  const largePdf = () =>
    textPdf(['Fern', 'Moss'], (document) => {
      const { context } = document;
      document.getPage(0).node.addContentStream(context.register(context.stream(new Uint8Array(4_100_000))));
    });

  it('is read only where it is needed', async () => {
    const file = tools.plainFile('Atlas.pdf', await largePdf());
    const { read } = file;
    const lengths = [];
    file.read = (offset, length) => lengths.push(length) && read(offset, length);
    const details = { file: { id: 'atlas', size: file.size }, pages: [1] };
    expect(await tools.workshop.run('readText', details, { sources: { atlas: file } })).toMatchObject([
      { text: 'Moss' },
    ]);
    expect(sumBy(lengths, Number)).toBeLessThan(100_000);
  });

  it('fails a job whose range cannot be read, and opens the file afresh for the next', async () => {
    const file = tools.plainFile('Atlas.pdf', await largePdf());
    const lost = { read: () => Promise.reject(new AppError('common.errors.fileMissing')) };
    const readFrom = (atlas, page) =>
      tools.workshop.run('readText', { file: { id: 'atlas', size: file.size }, pages: [page] }, { sources: { atlas } });
    await readFrom(file, 1);
    await expect(readFrom(lost, 0)).rejects.toThrow('common.errors.fileMissing');
    expect(await readFrom(file, 1)).toMatchObject([{ text: 'Moss' }]);
  });
});

describe('searching', () => {
  let pdf;
  beforeEach(async () => {
    pdf = await tools.add(await textPdf(['Fern and moss', 'Crème brûlée, rhodo-\ndendron', 'Moss, more moss']));
    await readPendingPages(tools);
  });

  it('finds words through accents and line-end hyphens, with a snippet', async () => {
    expect(await numbersOf('creme brulee')).toEqual([2]);
    const [{ snippet }] = await search('rhododendron');
    expect(snippet.text.slice(...snippet.ranges[0])).toBe('rhododendron');
  });

  it('finds what was typed in a text box, until its page is deleted', async () => {
    const add = { kind: 'text', color: 'blue', text: 'Ask about grout', topLeft: [9, 9], angle: 0, size: 12 };
    await editMarks(tools.vault, { pdfId: pdf.id, page: 1 }, { add }, tools.clock.now());
    expect(await numbersOf('grout')).toEqual([2]);
    await editPages(tools.vault, pdf.id, (last) => deletePages(last, [1]));
    expect(await numbersOf('grout')).toEqual([]);
  });

  it('numbers pages as they now stand, and forgets those that were deleted', async () => {
    const { result } = await editPages(tools.vault, pdf.id, (last) => movePages(last, [2], 0));
    expect(await numbersOf('fern')).toEqual([2]);
    expect((await findMatches(tools.vault, result, 'moss')).map(({ page }) => page)).toEqual([2, 2, 0]);
    const { undo } = await editPages(tools.vault, pdf.id, (last) => deletePages(last, [0]));
    expect(await numbersOf('fern')).toEqual([]);
    await undo();
    expect(await numbersOf('fern')).toEqual([2]);
  });

  it('opens a title’s hit at its last place and a page’s at that page, from the drawer', async () => {
    const paramsFor = async (query) =>
      (await findForDrawer(tools.vault, query, { limit: 1 })).map(({ open }) => open.params);
    expect(await paramsFor('paper')).toEqual([{ id: pdf.id }]);
    expect(await paramsFor('moss')).toEqual([{ id: pdf.id, page: 0, query: 'moss' }]);
  });

  it('gives the drawer the number of a hit’s page', async () => {
    const [{ caption }] = await findForDrawer(tools.vault, 'creme', { limit: 1 });
    expect(caption).toEqual({ key: 'pdfs.page', values: { number: 2 } });
  });

  it('leaves out a deleted PDF, and erasing it takes all that belongs to it', async () => {
    const { vault, clock } = tools;
    await savePlace(vault, pdf.id, { page: 1, offset: 0 }, clock.now());
    const add = { kind: 'ink', tool: 'pen', color: 'ink', width: 2, points: [1, 1] };
    await editMarks(vault, { pdfId: pdf.id, page: 0 }, { add }, clock.now());
    await moveToTrash(vault, 'pdf', pdf.id, clock.now());
    expect(await search('moss')).toEqual([]);
    await eraseFromTrash(vault, [{ kind: { type: 'pdf', onErase: eraseBelongings }, record: pdf }]);
    expect(await tools.database.all("SELECT type FROM records WHERE NOT deleted AND type LIKE 'pdf%'", [])).toEqual([]);
  });
});
