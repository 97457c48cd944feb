/**
 * The view of a node that holds no text of its own. `draw(element, attrs)` runs again whenever the
 * node or the page's settings change. `onPress(attrs, position)` leaves the caret and keyboard alone.
 */
export const atomView =
  (page, { tag, draw, onPress }) =>
  ({ node, getPos }) => {
    const dom = document.createElement(tag);
    let { attrs } = node;
    const redraw = () => draw(dom, attrs);
    redraw();
    if (onPress) {
      dom.addEventListener('mousedown', (event) => event.preventDefault());
      dom.addEventListener('click', () => onPress(attrs, getPos()));
    }
    return {
      dom,
      destroy: page.watch(redraw),
      ignoreMutation: ({ type }) => type !== 'selection',
      stopEvent: ({ type }) => Boolean(onPress) && type === 'mousedown',
      update(next) {
        if (next.type !== node.type) return false;
        if (next.attrs === attrs) return true;
        attrs = next.attrs;
        redraw();
        return true;
      },
    };
  };

/** An attribute that travels through the clipboard as `data-<name>`. */
export const dataAttribute = (name) => ({
  default: null,
  parseHTML: (element) => element.getAttribute(`data-${name}`),
  renderHTML: (attrs) => ({ [`data-${name}`]: attrs[name] }),
});
