import { act, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AboveKeyboard } from '../../mobile-app/components/keyboard/AboveKeyboard.jsx';
import { revealField } from '../../mobile-app/components/keyboard/revealField.js';
import { useHomeBarRoom } from '../../mobile-app/components/keyboard/useKeyboardCover.js';
import { space } from '../../mobile-app/constants/theme.js';

const isIos = Platform.OS === 'ios';
const wrapper = ({ children }) => <SafeAreaInsetsContext value={{ bottom: 34 }}>{children}</SafeAreaInsetsContext>;

const moveKeyboard = (move, height) =>
  act(() => DeviceEventEmitter.emit(`keyboard${isIos ? 'Will' : 'Did'}${move}`, { endCoordinates: { height } }));

it('a view makes room for a keyboard that was already up, and takes it back', () => {
  moveKeyboard('Show', 300);
  render(<AboveKeyboard />, { wrapper });
  expect(screen.root).toHaveStyle({ paddingBottom: isIos ? 300 : 334 });
  // iOS gives the keyboard's whole height as it leaves, too.
  moveKeyboard('Hide', 300);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

it('the home bar needs no room under the keyboard', () => {
  const { result } = renderHook(useHomeBarRoom, { wrapper });
  expect(result.current).toBe(34);
  moveKeyboard('Show', 300);
  expect(result.current).toBe(0);
});

it.each([
  ['beneath the keyboard', { top: 700, height: 50 }, [[{ y: 350 + space.xl }]]],
  ['in sight', { top: 300, height: 50 }, []],
  ['taller than the room', { top: 300, height: 500 }, []],
])('iOS scrolls only as far as a field %s needs', (_, { top, height }, scrolls) => {
  const [frameY, offset] = [100, 200];
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, answer) => answer(0, top, 390, height),
    measureInWindow: (answer) => answer(0, frameY + top - offset),
  });
  const scroller = {
    getInnerViewRef() {},
    measureInWindow: (answer) => answer(0, frameY, 390, 400),
    scrollTo: jest.fn(),
  };
  revealField?.({ currentTarget: scroller });
  expect(scroller.scrollTo.mock.calls).toEqual(isIos ? scrolls : []);
});
