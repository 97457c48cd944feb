/* The colours come from the theme, as variables on the scroller. */
.pdf-scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
  outline: none;
  background: var(--ground);
  -webkit-tap-highlight-color: transparent;
}
.pdf-scroller[data-night] {
  filter: invert(0.92) hue-rotate(180deg);
}
.pdf-pages {
  position: relative;
  transform-origin: 0 0;
}
.pdf-page {
  position: absolute;
  overflow: hidden;
  isolation: isolate;
  border-radius: 4px;
  background: var(--paper);
  box-shadow: 0 1px 6px var(--shadow);
  touch-action: pan-x pan-y;
}
.pdf-layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}
.pdf-layer canvas {
  position: absolute;
}
.pdf-layer text {
  white-space: pre;
  font-kerning: none;
  font-variant-ligatures: none;
  text-rendering: geometricPrecision;
}
.pdf-translucent,
.pdf-match {
  mix-blend-mode: multiply;
}
.pdf-words text {
  fill: transparent;
  font-family: sans-serif;
  pointer-events: all;
}
.pdf-words text::selection {
  background: var(--match);
  color: transparent;
  fill: transparent;
}
.pdf-match {
  position: absolute;
  margin: -1px;
  border-radius: 2px;
  background: var(--match);
  pointer-events: none;
}
.pdf-match[aria-current='true'] {
  background: var(--current);
  box-shadow: 0 0 0 2px var(--accent);
}
.pdf-link {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.pdf-link:active {
  background: var(--match);
}
.pdf-selection {
  position: absolute;
  margin: -5px;
  border: 1.5px dashed var(--accent);
  border-radius: 6px;
  pointer-events: none;
}
.pdf-selection[data-movable] {
  cursor: move;
  pointer-events: auto;
  touch-action: none;
}
/* Room for a thumb, however small the mark. */
.pdf-selection[data-movable]::after {
  content: '';
  position: absolute;
  inset: -14px;
}

.pdf-scroller[data-tool] {
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}
.pdf-scroller[data-tool] :is(.pdf-words text, .pdf-link) {
  pointer-events: none;
}
.pdf-scroller:is([data-tool='pen'], [data-tool='highlighter'], [data-tool='eraser']) .pdf-page {
  cursor: crosshair;
  touch-action: none;
}
