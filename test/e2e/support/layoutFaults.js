import { phone } from './index.js';

/** Runs in the page. */
function measure(screen, least) {
  const ROLES = ['button', 'checkbox', 'link', 'menuitem', 'option', 'radio', 'slider', 'switch', 'tab'];
  const CONTROLS = `a[href], button, input, select, textarea, ${ROLES.map((role) => `[role=${role}]`)}`;

  const nameOf = (element) => `“${(element.ariaLabel || element.textContent || element.outerHTML).slice(0, 60)}”`;
  const hasWords = ({ childNodes }) => [...childNodes].some((node) => node instanceof Text && node.data.trim());
  const isInFront = (element) =>
    !element.closest('[inert]') && element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const isInRunningText = (element) => element.matches('p *') || getComputedStyle(element).display === 'inline';

  function tooSmall(control) {
    // Not its drawn size, which is less while it is pressed.
    const { offsetWidth: width, offsetHeight: height } = control.closest('label') ?? control;
    return (width < least.width || height < least.height) && `${nameOf(control)} is ${width} by ${height}`;
  }

  function cutOff(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let frame = element.parentElement; screen.contains(frame); frame = frame.parentElement) {
      const room = frame.getBoundingClientRect();
      const excess = Math.round(Math.max(room.left - left, right - room.right));
      if (excess <= 1) continue;
      // A finger can fetch what lies beyond a row that scrolls, or a map that pans.
      const { overflowX, touchAction } = getComputedStyle(frame);
      if (['auto', 'scroll'].includes(overflowX) || touchAction === 'none') return false;
      if (frame === screen || overflowX !== 'visible') return `${nameOf(element)} runs ${excess} past the side`;
    }
    return false;
  }

  // A drawing may run past its frame.
  const content = [...screen.querySelectorAll(':not(svg *)')].filter(
    (element) => (element.matches(CONTROLS) || hasWords(element)) && isInFront(element) && !isInRunningText(element),
  );
  const controls = content.filter((element) => element.matches(CONTROLS));
  return [...new Set([...controls.map(tooSmall), ...content.map(cutOff)].filter(Boolean))];
}

/** Names each control in front that is smaller than the `least` width and height, and whatever is cut off at a side. */
export const layoutFaults = (page, least) => phone(page).evaluate(measure, least);
