/* Lists, quotes, tables, code and drawings. */

.rich-text :is(ul, ol) {
  margin: 0 0 0.55em;
  padding-left: 1.5em;
}

.rich-text li :is(p, ul, ol) {
  margin-bottom: 0.2em;
}

.rich-text li::marker {
  color: var(--accent);
  font-weight: 600;
}

.rich-text ul[data-type='taskList'] {
  padding-left: 0;
  list-style: none;
}

.rich-text li[data-checked] {
  position: relative;
  padding-left: 34px;
}

.rich-text li[data-checked] > div > p {
  margin: 0;
  padding: 9px 0;
}

.rich-text li[data-checked='true'] > div > p {
  color: var(--faint);
  text-decoration: line-through;
}

.rich-text li[data-checked] > label {
  position: absolute;
  top: calc(0.8em - 13px);
  left: -10px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
}

.rich-text input {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  margin: 0;
  border: 2px solid var(--faint);
  border-radius: 50%;
  background: none;
  appearance: none;
  cursor: inherit;
}

.rich-text input:checked {
  border-color: var(--accent);
  background: var(--accent);
}

.rich-text input:checked::after {
  content: '';
  width: 5px;
  height: 10px;
  border: solid var(--surface);
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}

.rich-text blockquote {
  margin: 0.8em 0;
  padding-left: 14px;
  border-left: 3px solid var(--tintStrong);
  color: var(--secondary);
}

.rich-text hr {
  margin: 1.2em 0;
  border: 0;
  border-top: 1px solid var(--outline);
}

.rich-text :is(.tableWrapper, pre, .ink) {
  margin: 0.7em 0 0.9em;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.rich-text .tableWrapper {
  overflow-x: auto;
  border-color: var(--outline);
}

.rich-text table {
  width: 100%;
  border-collapse: collapse;
  border-style: hidden;
  font-size: var(--small);
  font-variant-numeric: tabular-nums;
}

.rich-text :is(td, th) {
  min-width: 6em;
  padding: 11px 12px;
  border: 1px solid var(--border);
  text-align: left;
  vertical-align: top;
}

.rich-text th {
  background: var(--tint);
  font-weight: 600;
}

.rich-text :is(td, th) > :last-child {
  margin-bottom: 0;
}

.rich-text .selectedCell {
  background: var(--selection);
}

.rich-text pre {
  padding: 12px 14px;
  overflow-x: auto;
  tab-size: 2;
}

.rich-text pre[data-language]::before {
  content: attr(data-language);
  display: block;
  margin-bottom: 4px;
  color: var(--secondary);
  font:
    600 var(--caption) / 1.4 Inter,
    sans-serif;
}

.rich-text pre code {
  display: block;
  padding: 0;
  width: max-content;
  min-width: 100%;
  background: none;
  white-space: pre;
}

.rich-text :is(.hljs-comment, .hljs-meta) {
  color: var(--secondary);
  font-style: italic;
}

.rich-text :is(.hljs-keyword, .hljs-name, .hljs-selector-tag) {
  color: var(--violet);
}

.rich-text :is(.hljs-string, .hljs-regexp) {
  color: var(--teal);
}

.rich-text :is(.hljs-number, .hljs-literal, .hljs-symbol) {
  color: var(--orange);
}

.rich-text :is(.hljs-title, .hljs-attr, .hljs-attribute, .hljs-selector-class) {
  color: var(--blue);
}

.rich-text :is(.hljs-built_in, .hljs-type, .hljs-variable) {
  color: var(--rose);
}

.rich-text .ink {
  overflow: hidden;
  cursor: pointer;
}

.rich-text .ink svg {
  display: block;
  width: 100%;
}
