/* Text and what sits within a line. Colours and sizes are the theme's: see look.js. */

body {
  margin: 0;
}

.rich-text {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  width: 100%;
  color: var(--text);
  font:
    400 var(--body) / 1.6 Inter,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

.rich-text .tiptap {
  padding: 8px 20px 16px;
  outline: none;
  caret-color: var(--accent);
}

.rich-text ::selection {
  background: var(--selection);
}

.rich-text .tiptap[aria-placeholder]::before {
  content: attr(aria-placeholder);
  position: absolute;
  padding-right: 20px;
  color: var(--faint);
  pointer-events: none;
}

.rich-text p {
  margin: 0 0 0.55em;
}

/* A key then repaints only its own paragraph. Each reaches the page's edges, so that nothing is clipped. */
.rich-text .tiptap > p {
  contain: paint;
  margin-inline: -20px;
  padding-inline: 20px;
}

/* A line of Arabic or Hebrew runs from the right. */
.rich-text :is(p, h1, h2, h3) {
  unicode-bidi: plaintext;
}

.rich-text :is(h1, h2, h3) {
  margin: 1.1em 0 0.35em;
  line-height: 1.3;
  letter-spacing: -0.012em;
}

.rich-text h1 {
  font-size: var(--title);
  font-weight: 700;
}

.rich-text h2 {
  font-size: var(--heading);
  font-weight: 700;
}

.rich-text h3 {
  font-size: var(--body);
  font-weight: 600;
}

.rich-text .tiptap > :first-child {
  margin-top: 0;
}

.rich-text strong {
  font-weight: 700;
}

.rich-text mark {
  padding: 0.1em 0.15em;
  border-radius: 4px;
  color: inherit;
  background: var(--highlight);
}

.rich-text code {
  padding: 0.12em 0.35em;
  border-radius: 6px;
  background: var(--surfaceMuted);
  font:
    var(--small) / 1.55 ui-monospace,
    Menlo,
    monospace;
}

.rich-text a {
  color: var(--accent);
  text-underline-offset: 0.18em;
}

.rich-text :is(.wikilink, .placeholder) {
  padding: 0.1em 0.35em;
  border-radius: 7px;
  color: var(--accent);
  background: var(--tint);
  font-weight: 600;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

.rich-text .wikilink {
  padding-inline: 0.18em;
  cursor: pointer;
}

.rich-text .wikilink:active {
  background: var(--tintStrong);
}

.rich-text .wikilink.unwritten {
  background: none;
  text-decoration: underline dashed;
  text-underline-offset: 0.18em;
}

.rich-text .wikilink.deleted {
  color: var(--secondary);
  background: var(--surfaceMuted);
  font-weight: 400;
  text-decoration: line-through;
}

.rich-text .wikilink small {
  display: inline-block;
  font-size: var(--caption);
}

.rich-text .placeholder {
  border: 1px dashed var(--tintStrong);
  white-space: nowrap;
}

.rich-text .match {
  border-radius: 3px;
  color: var(--text);
  background: var(--selection);
}

.rich-text .match.current {
  color: var(--surface);
  background: var(--accent);
}

.rich-text .ProseMirror-selectednode {
  outline: 2px solid var(--accent);
}

.rich-text .ProseMirror-gapcursor::after {
  border-color: var(--accent);
}
