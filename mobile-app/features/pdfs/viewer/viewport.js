import { allowedZoom, layOut, placeOf, positionAt, positionBeingRead, topOfPlace } from '../model/layout.js';

const REST_MS = 120;

/**
 * Scrolling and zooming, outside React so that neither waits for a render. Pages size themselves
 * from the `--zoom` that this sets on the scroller's one child.
 *
 * @param {(state: { layout, first, last, view }) => void} onChange `first` to `last` are the
 *   positions near the screen, and `view` is the window, with its zoom, as it last came to rest.
 * @param {(place, isResting: boolean) => void} onPlace Hears each new page, and each rest.
 */
export function createViewport(scroller, { onChange, onPlace }) {
  const content = scroller.firstElementChild;
  let state = {};
  let sheets = null;
  let zoom = 1;
  let place = null;
  // A page that was asked for stays the current one until the person scrolls, even if it cannot reach the top.
  let pin = null;
  let restTimer;

  const currentView = () => ({
    left: scroller.scrollLeft / zoom,
    top: scroller.scrollTop / zoom,
    width: scroller.clientWidth / zoom,
    height: scroller.clientHeight / zoom,
    zoom,
  });

  const slotOf = (page) => state.layout?.slots.find(({ sheet }) => sheet.page === page);

  function follow(isResting) {
    const { layout } = state;
    if (!layout) return;
    const view = currentView();
    const first = positionAt(layout, view.top - view.height / 2);
    const last = positionAt(layout, view.top + view.height * 2);
    if (isResting || first !== state.first || last !== state.last) {
      state = { layout, first, last, view: isResting ? view : state.view };
      onChange(state);
    }
    if (pin?.top !== scroller.scrollTop) pin = null;
    const slot = pin?.slot ?? layout.slots[positionBeingRead(layout, view.top, view.height)];
    const hasTurned = slot.sheet.page !== place?.page;
    place = placeOf(slot, view.top);
    if (hasTurned || isResting) onPlace(place, isResting);
  }

  function scrollTo(left, top, slot) {
    Object.assign(content.style, {
      width: `${state.layout.width * zoom}px`,
      height: `${state.layout.height * zoom}px`,
    });
    content.style.setProperty('--zoom', zoom);
    scroller.scrollTo(left, top);
    pin = slot && { slot, top: scroller.scrollTop };
    follow(true);
  }

  function goTo({ page, offset = 0 }) {
    const slot = slotOf(page);
    if (slot) scrollTo(scroller.scrollLeft, topOfPlace(slot, offset) * zoom, slot);
  }

  function arrange() {
    if (!sheets || scroller.clientWidth === 0) return;
    const lastPosition = Math.max(0, state.layout?.slots.indexOf(slotOf(place.page)) ?? 0);
    state = { ...state, layout: layOut(sheets, scroller.clientWidth) };
    goTo(slotOf(place?.page) ? place : (sheets[lastPosition] ?? sheets.at(-1)));
  }

  function handleScroll() {
    follow(false);
    clearTimeout(restTimer);
    restTimer = setTimeout(() => follow(true), REST_MS);
  }

  const resizes = new ResizeObserver(() => (scroller.clientWidth === state.layout?.width ? follow(true) : arrange()));
  resizes.observe(scroller);
  scroller.addEventListener('scroll', handleScroll, { passive: true });

  /** What scaling about one point of the screen, and carrying it to another, would come to. */
  function resultOf({ factor, from = [scroller.clientWidth / 2, scroller.clientHeight / 2], to = from }) {
    const next = allowedZoom(state.layout, zoom * factor);
    const scale = next / zoom;
    const [left, top] = [scroller.scrollLeft, scroller.scrollTop].map(
      (at, axis) => (at + from[axis]) * scale - to[axis],
    );
    return { next, scale, left, top };
  }

  return {
    goTo,
    isZoomed: () => zoom > 1,

    /** Lays pages out, keeping the present place, or starting at `firstPlace`. */
    show(next, firstPlace) {
      sheets = next;
      place ??= firstPlace;
      arrange();
    },

    /** Shows a pinch under way, at no more cost than a transform. */
    preview(pinch) {
      if (!state.layout) return;
      const { scale, left, top } = resultOf(pinch);
      content.style.transform = `translate(${scroller.scrollLeft - left}px, ${scroller.scrollTop - top}px) scale(${scale})`;
    },

    zoomBy(pinch) {
      if (!state.layout) return;
      const { next, left, top } = resultOf(pinch);
      zoom = next;
      content.style.transform = '';
      scrollTo(left, top);
    },

    /** Brings a point, given as fractions of a page, as near the middle as it gets without the page before. */
    centreOn(page, [across, down]) {
      const slot = slotOf(page);
      if (!slot) return;
      const left = (slot.left + across * slot.width) * zoom - scroller.clientWidth / 2;
      const top = (slot.top + down * slot.height) * zoom - scroller.clientHeight / 2;
      scrollTo(left, Math.max(top, topOfPlace(slot, 0) * zoom), slot);
    },

    stop() {
      clearTimeout(restTimer);
      resizes.disconnect();
      scroller.removeEventListener('scroll', handleScroll);
    },
  };
}
