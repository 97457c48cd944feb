import { sizes } from '../../../mobile-app/constants/theme.js';
import { phone } from './index.js';

/** Runs in the page. */
function measure(screen, touch) {
  const ROLES = ['button', 'checkbox', 'link', 'menuitem', 'option', 'radio', 'slider', 'switch', 'tab'];
  const CONTROLS = [
    'a[href]',
    'button',
    'input',
    'select',
    'textarea',
    ...ROLES.map((role) => `[role=${role}]`),
  ].join();

  const nameOf = (element) => `“${(element.ariaLabel || element.textContent || element.outerHTML).slice(0, 60)}”`;
  const isInFront = (element) =>
    !element.closest('[inert]') && element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const hasWords = ({ childNodes }) => [...childNodes].some((node) => node instanceof Text && node.data.trim());
  const isInRunningText = (element) => Boolean(element.closest('p')) || getComputedStyle(element).display === 'inline';

  function tooSmall(control) {
    // Not its drawn size, which is less while it is pressed.
    const { offsetWidth: width, offsetHeight: height } = control.closest('label') ?? control;
    return Math.min(width, height) < touch && `${nameOf(control)} is ${width} by ${height}`;
  }

  function cutOff(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let frame = element.parentElement; screen.contains(frame); frame = frame.parentElement) {
      const { overflowX, touchAction } = getComputedStyle(frame);
      const movesSideways =
        ['auto', 'scroll'].includes(overflowX) || (touchAction === 'none' && overflowX !== 'visible');
      if (movesSideways) return false;
      const room = frame.getBoundingClientRect();
      const excess = Math.round(Math.max(room.left - left, right - room.right));
      if (excess > 1 && (frame === screen || overflowX !== 'visible'))
        return `${nameOf(element)} runs ${excess} past the side`;
    }
    return false;
  }

  const content = [...screen.querySelectorAll('*')]
    .filter((element) => element.matches(CONTROLS) || hasWords(element))
    .filter(isInFront);
  const controls = content.filter((element) => element.matches(CONTROLS) && !isInRunningText(element));
  return [...new Set([...controls.map(tooSmall), ...content.map(cutOff)].filter(Boolean))];
}

/** Names each control in front that is too small for a thumb, and whatever is cut off at a side. */
export const layoutFaults = (page) => phone(page).evaluate(measure, sizes.touch);
