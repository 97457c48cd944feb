// Outermost first.
const WRAPPERS = {
  link: ({ href }) => ['[', `](${href.replace(/[()\s]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`)})`],
  highlight: () => ['==', '=='],
  strike: () => ['~~', '~~'],
  bold: () => ['**', '**'],
  italic: () => ['*', '*'],
};

const escaped = (text) => text.replace(/[\\`*_[\]<~]|=(?==)|&(?=#?\w+;)/g, '\\$&');
const escapedLineStart = (line) =>
  line
    .trimStart()
    .replace(/^[#>+-]|^=(?==*$)/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');

export const markdownLink = (words, address) => `[${escaped(words.replace(/\s+/g, ' '))}](${address})`;

/** Backticks that outnumber any run of them in the code. */
const fenceFor = (code, fewest) =>
  '`'.repeat(Math.max(fewest, ...(code.match(/`+/g) ?? []).map((run) => run.length + 1)));

function leafOf({ type, text, attrs, marks }) {
  if (type === 'hardBreak') return '\n';
  if (type === 'wikilink') return `[[${attrs.title}]]`;
  if (type === 'placeholder') return `{{${attrs.name}}}`;
  if (!marks?.some((mark) => mark.type === 'code')) return escaped(text ?? '');
  const padding = /^`|`$/.test(text) ? ' ' : '';
  return fenceFor(text, 1) + padding + text + padding + fenceFor(text, 1);
}

function inlineOf(nodes = [], [markType, ...innerTypes] = Object.keys(WRAPPERS)) {
  if (!markType) return nodes.map(leafOf).join('');
  const runs = [];
  for (const node of nodes) {
    const mark = node.marks?.find(({ type }) => type === markType);
    const [opening, closing] = mark ? WRAPPERS[markType](mark.attrs) : ['', ''];
    if (runs.at(-1)?.closing === closing) runs.at(-1).nodes.push(node);
    else runs.push({ opening, closing, nodes: [node] });
  }
  // Markdown ignores a marker that has a space on its inner side.
  return runs
    .map((run) => inlineOf(run.nodes, innerTypes).replace(/\S(.*\S)?/s, (words) => run.opening + words + run.closing))
    .join('');
}

const hanging = (marker, width, text) => marker + text.replace(/\n(?=.)/g, `\n${' '.repeat(width)}`);

function listOf(list, markerOf, options) {
  const items = list.content.map((item, index) => {
    const text = item.content
      .map((block, place) => (place > 0 && !block.type.endsWith('List') ? '\n' : '') + blockOf(block, options))
      .join('\n');
    const marker = markerOf(item, index);
    return hanging(marker, marker.indexOf(' ') + 1, text);
  });
  return items.join('\n');
}

function tableOf(table, options) {
  const cellOf = (cell) =>
    blocksOf(cell, options)
      .replace(/\|/g, '\\|')
      .replace(/\s*\n+/g, '<br>');
  const rows = table.content.map((row) => (row.content ?? []).map(cellOf));
  const columns = Array.from({ length: Math.max(...rows.map((cells) => cells.length)) });
  const lineOf = (cells) => `| ${columns.map((_, index) => cells[index] ?? '').join(' | ')} |`;
  return [rows[0], columns.map(() => '---'), ...rows.slice(1)].map(lineOf).join('\n');
}

function blockOf(node, options) {
  switch (node.type) {
    case 'paragraph':
      return inlineOf(node.content).split('\n').map(escapedLineStart).join('  \n');
    case 'heading':
      return `${'#'.repeat(node.attrs.level)} ${inlineOf(node.content).replace(/\n/g, ' ')}`;
    case 'blockquote':
      return blocksOf(node, options).replace(/^/gm, '> ');
    case 'bulletList':
      return listOf(node, () => '- ', options);
    case 'orderedList':
      return listOf(node, (_, index) => `${(node.attrs?.start ?? 1) + index}. `, options);
    case 'taskList':
      return listOf(node, (item) => (item.attrs?.checked ? '- [x] ' : '- [ ] '), options);
    case 'codeBlock': {
      const code = (node.content ?? []).map(({ text }) => text).join('');
      return `${fenceFor(code, 3)}${node.attrs?.language ?? ''}\n${code}\n${fenceFor(code, 3)}`;
    }
    case 'table':
      return tableOf(node, options);
    case 'horizontalRule':
      return '---';
    case 'ink':
      return options.inkOf?.(node.attrs) ?? '';
    default:
      return blocksOf(node, options);
  }
}

const blocksOf = (node, options) =>
  (node.content ?? [])
    .map((block) => blockOf(block, options))
    .filter(Boolean)
    .join('\n\n');

/** @param {{ inkOf?: (attrs: object) => string }} [options] Without `inkOf`, drawings are left out. */
export const markdownOf = (doc, options = {}) => blocksOf(doc, options);
