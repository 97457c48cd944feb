import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native/pure.js';
import { AppRegistry, DeviceEventEmitter, Keyboard, Platform, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes.js';

import { OpenApp } from '../../mobile-app/app/OpenApp.jsx';
import { Trouble } from '../../mobile-app/components/index.js';
import words from '../../mobile-app/i18n/en/common.json';
import { pause } from '../../mobile-app/utils/pause.js';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 336;
const PATIENCE_MS = 90_000;

/** The props of a component that is mounted now, or undefined. */
export const propsOf = (Component) => screen.UNSAFE_root.findAllByType(Component, { deep: false })[0]?.props;

export const vault = () => propsOf(OpenApp).vault;

/** The native views in sight. They are far quicker to walk than the components. */
function viewsIn(nodes = [screen.toJSON()].flat(), parent = null) {
  return nodes.flatMap((node, index) => {
    if (!node?.type || node.props.inert) return [];
    const view = { ...node, parent, path: `${parent?.path}/${index}` };
    return [view, ...viewsIn(node.children ?? [], view)];
  });
}

/** Renders what the phone's entry registers. */
export async function launch() {
  // React schedules its own work, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../mobile-app/index.js');
  const App = register.mock.calls[0][1]();
  render(<App />);
}

/** Tells each new view its size, as the native side would. @returns {boolean} Whether there was any. */
function measure(views, measured) {
  const fresh = views.filter(({ props, path }) => (props.onLayout || props.onInsetsChange) && !measured.has(path));
  for (const { props, path } of fresh) {
    measured.add(path);
    props.onInsetsChange?.({ nativeEvent: { frame: FRAME, insets: INSETS } });
    props.onLayout?.({ nativeEvent: { layout: FRAME }, persist() {} });
  }
  return fresh.length > 0;
}

// No page runs in a WebView here, so a PDF's pictures and chapters never come, and their ghosts stay.
const needsPage = ({ queryKey: [feature, name] }) => feature === 'pdfs' && /^(cover|thumbnail|contents)$/.test(name);

function isLoading(views) {
  const queries = propsOf(QueryClientProvider)?.client.getQueryCache().findAll({ fetchStatus: 'fetching' }) ?? [];
  if (queries.length > 0) return !queries.every(needsPage);
  const hasGhost = views.some(({ props }) => props['aria-label'] === words.loading);
  return hasGhost && !views.some(({ props }) => props.injectedJavaScriptObject);
}

/** Waits until `isThere()`, with everything laid out and loaded. */
export async function settle(isThere = () => true, wanted = isThere) {
  const deadline = Date.now() + PATIENCE_MS;
  const measured = new Set();
  for (let calmTurns = 0; calmTurns < 3 || !isThere();) {
    if (Date.now() > deadline)
      throw new Error(
        [`It never settled on ${wanted}`, `In sight: ${controls().map(({ name }) => name)}`, ...faultsOnScreen()].join(
          '\n',
        ),
      );
    await pause(10);
    const views = viewsIn();
    calmTurns = measure(views, measured) || isLoading(views) ? 0 : calmTurns + 1;
  }
}

const textOf = (node) => (typeof node === 'string' ? node : (node.children ?? []).map(textOf).join(' ').trim());
const nameOf = (view) => view.props['aria-label'] ?? view.props.accessibilityLabel ?? textOf(view);

/** What can be pressed now, each with its `name`. */
export const controls = () =>
  viewsIn()
    .filter(({ props }) => props.onClick && props.role && !props.accessibilityState?.disabled)
    .map((view) => ({ name: nameOf(view), press: () => view.props.onClick({}) }));

/** Presses the first control whose name starts with this, once there is one. */
export async function press(name) {
  let control;
  await settle(() => (control = controls().find((each) => each.name.startsWith(name))), `"${name}"`);
  control.press();
}

export const shows = (text) => viewsIn().some(({ children }) => children?.includes(text));

/** Its `name` has its controls' too, since a menu and the sheet that it opens can share a title. */
export function topSheet() {
  const sheet = viewsIn().find(({ props }) => props.role === 'dialog');
  return (
    sheet && {
      name: `${nameOf(sheet)}: ${controls().map(({ name }) => name)}`,
      escape: sheet.props.onAccessibilityEscape,
    }
  );
}

export const pressBackButton = () => DeviceEventEmitter.emit('hardwareBackPress');

/** Nothing here ever lowers it, so whatever opens later meets a keyboard that is already up. */
export function raiseKeyboard() {
  const height = KEYBOARD_HEIGHT - (Platform.OS === 'android' ? INSETS.bottom : 0);
  for (const name of Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardDidShow'] : ['keyboardDidShow']) {
    DeviceEventEmitter.emit(name, { endCoordinates: { height } });
  }
}

const isWithin = ({ parent }, isSuch) => Boolean(parent) && (isSuch(parent) || isWithin(parent, isSuch));
const endsAtKeyboard = ({ props }) => StyleSheet.flatten(props.style)?.paddingBottom === KEYBOARD_HEIGHT;
const eatsFirstTap = ({ type, props }) => type === 'RCTScrollView' && !props.keyboardShouldPersistTaps;

function faultsOfField(field) {
  return [
    Keyboard.isVisible() && !isWithin(field, endsAtKeyboard) && `The keyboard can cover "${nameOf(field)}"`,
    isWithin(field, eatsFirstTap) && `A tap beside "${nameOf(field)}" only lowers the keyboard`,
  ];
}

function faultsOf(view) {
  const { type, props, children } = view;
  const style = Object.entries(StyleSheet.flatten(props.style) ?? {});
  const texts = (children ?? []).filter((child) => typeof child === 'string');
  return [
    texts.includes(words.errors.title) && `The app caught ${propsOf(Trouble)?.error?.stack}`,
    /^[a-z]/.test(type) && `<${type}> exists only in a browser`,
    texts.length > 0 && !type.includes('Text') && `"${texts}" is outside <Text>`,
    props['aria-valuenow'] % 1 > 0 && `"${nameOf(view)}" has a value that is not whole`,
    ...(type === 'TextInput' ? faultsOfField(view) : []),
    ...style.map(([name, value]) => (!(name in styleAttributes) || Number.isNaN(value)) && `Style ${name}: ${value}`),
  ].filter(Boolean);
}

/** Failures that the app caught, and whatever a browser draws but a phone refuses. */
export const faultsOnScreen = () => [...new Set(viewsIn().flatMap(faultsOf))];
